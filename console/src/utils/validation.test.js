import { expect, test } from 'vitest';
import { createCentsSchema } from './validation';

const schema = createCentsSchema({ minCents: 1, maxCents: 200_000 });

test.each([
  ['12,50', 1250],
  ['19.14', 1914],
  ['1 000', 100_000],
])('%s euros is %i cents', (text, expectedCents) => {
  expect(schema.validateSync(text)).toBe(expectedCents);
});

test.each(['', 'abc', '1,234', '1e3', '0', '2000.01'])('"%s" is refused', (text) => {
  expect(schema.isValidSync(text)).toBe(false);
});
