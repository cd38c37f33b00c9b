import { format } from 'node:util';

// Sync, Animated and FlashList update on their own timers and sockets, which no test can wrap in act.
const ACT_WARNING_PATTERN = /^An update to .+ inside a test was not wrapped in act/;

// A test that expects output replaces the method: jest.spyOn(console, 'warn').mockImplementation().
// Calls are recorded and thrown after the test, since the code under test could catch an error.
const unexpectedCalls = [];

function recordConsoleCalls() {
  for (const methodName of ['error', 'warn']) {
    console[methodName] = (...values) => {
      const message = format(...values);
      if (ACT_WARNING_PATTERN.test(message)) return;
      unexpectedCalls.push(new Error(`Unexpected console.${methodName}: ${message}`));
    };
  }
}

function assertNoConsoleCalls() {
  const [firstCall] = unexpectedCalls.splice(0);
  if (firstCall) throw firstCall;
}

recordConsoleCalls();

afterEach(() => {
  // Removes the finished test's spies, which would hide the output of later tests.
  recordConsoleCalls();
  assertNoConsoleCalls();
});

afterAll(assertNoConsoleCalls);
