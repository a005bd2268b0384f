import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

function getCellTop(element) {
  const { position, top } = StyleSheet.flatten(element.props.style) ?? {};
  return position === 'absolute' && top !== undefined ? top : getCellTop(element.parent);
}

/** The labels of the list rows that match `labelPattern`, from top to bottom. */
export function getRowLabels(labelPattern) {
  return screen
    .queryAllByLabelText(labelPattern)
    .sort((a, b) => getCellTop(a) - getCellTop(b))
    .map((row) => row.props.accessibilityLabel ?? row.props['aria-label']);
}
