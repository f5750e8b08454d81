/**
 * Fails a test that logs an error or a warning. A test that expects one replaces the method with
 * `jest.spyOn`. This file is loaded before `setup.ts`, so that its `afterEach` runs first.
 */

import { format } from 'node:util';

import { cleanupAsync } from '@testing-library/react-native/pure';

const messages: string[] = [];

// A message is thrown after the test, because the code under test could catch it here.
for (const method of ['error', 'warn'] as const) {
  console[method] = (...values) => {
    messages.push(String(new Error(`console.${method}: ${format(...values)}`).stack));
  };
}

afterEach(async () => {
  // The library's own cleanup first yields to timers, such as FlatList's, which race with it.
  await cleanupAsync();
  const loggedMessages = messages.splice(0);
  if (loggedMessages.length > 0) throw new Error(loggedMessages.join('\n\n'));
});
