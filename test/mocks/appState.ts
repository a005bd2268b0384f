import { AppState } from 'react-native';

const listeners = new Set();

beforeEach(() => {
  listeners.clear();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

export function setAppState(state) {
  AppState.currentState = state;
  listeners.forEach((listener) => listener(state));
}
