// Gives a Vitest file a stack of its own.
import { afterAll } from 'vitest';
import { startTestStack } from './stack';

export const stackForFile: typeof startTestStack = async (options) => {
  const stack = await startTestStack(options);
  afterAll(stack.stop);
  return stack;
};
