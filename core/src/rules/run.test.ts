import { expect, test } from 'vitest';
import { MINUTE, toInstant } from '../time';
import { moved } from './geo';
import { evaluateRun } from './run';

const location = { lat: 60, lng: 25 };
const goodFix = { ...location, accuracyM: 5, mocked: false };
const poorFix = { ...moved(location, 300), accuracyM: 900, mocked: false };

/** Evaluates scans, a minute apart, of a run with one checkpoint. */
function evaluateScans(checkpointOverrides, scanOverrides) {
  const checkpoint = {
    ...location,
    id: 'door',
    method: 'qr',
    questions: [],
    ...checkpointOverrides,
  };
  const scans = scanOverrides.map((overrides, index) => ({
    id: String(index),
    at: toInstant(index * MINUTE),
    method: 'qr',
    checkpointId: 'door',
    position: goodFix,
    answers: [],
    ...overrides,
  }));
  return evaluateRun(
    { startedAt: toInstant(0), stoppedAt: null, checkpoints: [checkpoint], scans },
    toInstant(10 * MINUTE),
  );
}

test.for([
  ['wrong_route', {}, { checkpointId: null }],
  ['wrong_method', { method: 'face' }, {}],
  ['no_position', {}, { position: null }],
  ['incomplete', { requiresPhoto: true }, {}],
  ['incomplete', { questions: [{ text: 'Locked?', expectedAnswer: true }] }, {}],
])('an attempt is explained as %s', ([outcome, checkpoint, scan]) => {
  expect(evaluateScans(checkpoint, [scan]).scans[0].outcome).toBe(outcome);
});

test('a second scan of a point is already done', () => {
  expect(evaluateScans({}, [{}, {}]).scans.map((scan) => scan.outcome)).toEqual([
    'hit',
    'already_done',
  ]);
});

test.for([
  { isIndoor: true, position: null, ageMinutes: 15, outcome: 'hit', lastFixAgeMs: 15 * MINUTE },
  { isIndoor: true, position: poorFix, ageMinutes: 5, outcome: 'hit', lastFixAgeMs: 5 * MINUTE },
  { isIndoor: true, position: null, ageMinutes: 16, outcome: 'no_position', lastFixAgeMs: null },
  {
    isIndoor: true,
    position: { ...poorFix, accuracyM: 5 },
    ageMinutes: 2,
    outcome: 'too_far',
    lastFixAgeMs: null,
  },
  { isIndoor: false, position: null, ageMinutes: 1, outcome: 'no_position', lastFixAgeMs: null },
])(
  'isIndoor=$isIndoor with a last fix of $ageMinutes min gives $outcome',
  ({ isIndoor, position, ageMinutes, ...expected }) => {
    const lastFix = { ...goodFix, ageMs: ageMinutes * MINUTE };
    expect(evaluateScans({ isIndoor }, [{ position, lastFix }]).scans[0]).toMatchObject(expected);
  },
);

test('a scan with a mocked position flags the run', () => {
  expect(evaluateScans({}, [{ position: { ...goodFix, mocked: true } }]).flags).toEqual([
    'mocked_position',
  ]);
});
