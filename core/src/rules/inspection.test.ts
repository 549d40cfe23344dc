import { expect, test } from 'vitest';
import { scoreInspection } from './inspection';

const items = [
  { weight: 1, isCritical: true },
  { weight: 7, isCritical: false },
  { weight: 2, isCritical: false },
];
const scoreResults = (...results) =>
  scoreInspection(
    items,
    results.map((result) => ({ result })),
    80,
  );

test('a score at the pass mark passes', () => {
  expect(scoreResults('pass', 'pass', 'fail')).toEqual({ score: 80, state: 'passed' });
});

test('a failed critical item fails the inspection at any score', () => {
  expect(scoreResults('fail', 'pass', 'pass')).toEqual({ score: 90, state: 'failed' });
});

test('an item that does not apply counts neither way', () => {
  expect(scoreResults('pass', 'not_applicable', 'fail')).toEqual({ score: 33, state: 'failed' });
});
