import { expect, test } from 'vitest';
import { decimalAmount, toMinorUnits } from './money';

test.for([
  ['12.5', 1250],
  ['12,50', 1250],
  ['１２．５０', 1250],
  ['1 200', 120000],
  ['0.29', 29],
])('"%s" is %i cents', ([typed, expected]) => {
  expect(toMinorUnits(decimalAmount.parse(typed), 'EUR')).toBe(expected);
});

test.for(['1,000', '0', '-5', '1e3', 'ten'])('"%s" is not an amount', (typed) => {
  expect(decimalAmount.safeParse(typed).success).toBe(false);
});

test('a fraction of the smallest unit has no minor value', () => {
  expect(toMinorUnits('100.5', 'JPY')).toBeNull();
});
