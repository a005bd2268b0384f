const { format } = require('node:util');

let messages = [];

beforeEach(() => {
  messages = [];
  for (const method of ['error', 'warn']) {
    jest.spyOn(console, method).mockImplementation((...values) => messages.push(format(...values)));
  }
});

// A test that expects output replaces the spy's implementation.
afterEach(() => expect(messages).toEqual([]));
