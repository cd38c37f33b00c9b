import { format } from 'node:util';

// Animated, FlashList and the tab view update on their own timers, which no test can wrap in act.
const LIBRARY_ACT_WARNING_PATTERN =
  /^An update to (Animated\(.+\)|ForwardRef\(FlashList\)|ViewHolderCollection|BottomTabView) inside a test/;

// A test that expects output replaces the method: jest.spyOn(console, 'warn').mockImplementation().
// Calls are recorded and thrown after the test, since the code under test could catch an error.
const unexpectedCalls = [];

function recordConsoleCalls() {
  for (const methodName of ['error', 'warn']) {
    console[methodName] = (...values) => {
      const message = format(...values);
      if (LIBRARY_ACT_WARNING_PATTERN.test(message)) return;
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
