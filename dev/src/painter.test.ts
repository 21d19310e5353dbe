import { expect, test } from 'vitest';
import { outsidePainterName } from './painter';

test.for([
  [{}, 'none'],
  [{ PAINTER: 'sdcpp', IMAGE_API_URL: 'http://gpu.example/v1' }, 'none'],
  [{ IMAGE_API_KEY: 'key', IMAGE_API_URL: '', OUTSIDE_PAINTER_NAME: '' }, 'OpenAI'],
  [{ IMAGE_API_KEY: 'key', IMAGE_API_URL: 'https://api.openai.com/v1' }, 'OpenAI'],
  [{ IMAGE_API_KEY: 'key', IMAGE_API_URL: 'https://brush.example/v1' }, 'brush.example'],
  [{ IMAGE_API_KEY: 'key', OUTSIDE_PAINTER_NAME: 'Brush AI' }, 'Brush AI'],
] as const)('with %j the outside painter is %s', ([env, name]) => {
  expect(outsidePainterName(env)).toBe(name);
});
