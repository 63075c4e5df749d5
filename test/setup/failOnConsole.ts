import { format } from 'node:util';

const MAX_MESSAGE_LENGTH = 1_000;

// A test that expects a message replaces the method: jest.spyOn(console, 'error').mockImplementation().
const unexpectedMessages: string[] = [];

beforeEach(() => {
  for (const methodName of ['error', 'warn'] as const) {
    console[methodName] = (...values: unknown[]) => {
      unexpectedMessages.push(
        `console.${methodName}: ${format(...values).slice(0, MAX_MESSAGE_LENGTH)}`,
      );
    };
  }
});

afterEach(() => {
  const messages = new Set(unexpectedMessages.splice(0));
  if (messages.size > 0) throw new Error([...messages].join('\n\n'));
});
