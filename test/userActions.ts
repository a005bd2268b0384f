import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { TAB_ROLE } from '../src/components/ui/Touchable';
import { advanceTime } from './renderApp';

const SWIPE_DISTANCE = 140;

/** Presses the control and waits until the app has reacted. */
export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Matches a tab's name with or without its count badge. */
function createTabPattern(name) {
  return new RegExp(`^${name}(, \\d+)?$`);
}

export function openTab(name) {
  return press(createTabPattern(name), TAB_ROLE);
}

export function getTab(name) {
  return screen.getByRole(TAB_ROLE, { name: createTabPattern(name) });
}

export function getContextChip() {
  return screen.getByRole('button', { name: / · (auto|manual)$/ });
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function swipeTask(taskId, direction, distance = SWIPE_DISTANCE) {
  const translationX = direction === 'right' ? distance : -distance;
  act(() =>
    fireGestureHandler(getByGestureTestId(`swipe-${taskId}`), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );
  await advanceTime();
}

function getCellTop(element) {
  const { position, top } = StyleSheet.flatten(element.props.style) ?? {};
  return position === 'absolute' && top !== undefined ? top : getCellTop(element.parent);
}

/** The labels of the matching list rows from top to bottom. FlashList does not mount them in order. */
export function getRowLabels(labelPattern) {
  return screen
    .queryAllByLabelText(labelPattern)
    .sort((a, b) => getCellTop(a) - getCellTop(b))
    .map((row) => row.props.accessibilityLabel ?? row.props['aria-label']);
}

export function getTaskTitles() {
  return getRowLabels(/^Complete /).map((label) => label.replace('Complete ', ''));
}
