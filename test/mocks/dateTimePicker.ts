export const DateTimePickerAndroid = { open: jest.fn(), dismiss: jest.fn() };

/** Renders as a host component that keeps its props. */
export default 'DateTimePicker';
