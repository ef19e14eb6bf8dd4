// The app logs nothing, so that no secret can reach a log. A warning from React fails a test too.
const logged = [];

beforeEach(() => {
  for (const method of ['log', 'info', 'debug', 'warn', 'error']) {
    jest.spyOn(console, method).mockImplementation((...parts) => logged.push(parts.join(' ')));
  }
});

afterEach(() => {
  expect(logged.splice(0)).toEqual([]);
});
