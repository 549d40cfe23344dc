import { z } from 'zod';
import { because, id, text } from '../fields';
import type { Translate } from '../translate';

export const MAX_CATALOGUE_ENTRIES = 100;
const bonus = z.int().min(1).max(50);
const deduction = z.int().min(-50).max(-1);
const percentage = z.int().min(0).max(100);

const catalogueEntry = z.object({
  id,
  title: text(120),
  delta: z
    .int()
    .min(-200)
    .max(200)
    .refine((delta) => delta !== 0, because('scoring.zeroPoints')),
});

export const evaluationWeights = z.object({
  attendance: percentage,
  punctuality: percentage,
  patrol: percentage,
  inspections: percentage,
  rating: percentage,
});
export type EvaluationWeights = z.infer<typeof evaluationWeights>;
export const evaluationFactors = evaluationWeights.keyof().options;

const automaticDeltas = z.object({
  inspectionPassed: bonus,
  inspectionFailed: deduction,
  praise: bonus,
  complaint: deduction,
  evaluation: bonus,
});
export const automaticDeltaNames = automaticDeltas.keyof().options;

export const scoringRules = z.object({
  catalogue: z
    .array(catalogueEntry)
    .max(MAX_CATALOGUE_ENTRIES)
    .refine(
      (entries) => new Set(entries.map((entry) => entry.id)).size === entries.length,
      because('field.invalid'),
    ),
  deltas: automaticDeltas,
  /** The lowest inspection score that passes. */
  passMark: percentage,
  /** The lowest evaluation total for which a reward is proposed. */
  rewardMark: percentage,
  weights: evaluationWeights
    .refine(
      (weights) => Object.values(weights).reduce((sum, weight) => sum + weight) === 100,
      because('scoring.weightSum', 'rating'),
    )
    .meta({
      examples: [{ attendance: 20, punctuality: 20, patrol: 20, inspections: 20, rating: 20 }],
    }),
});
export type ScoringRules = z.infer<typeof scoringRules>;

const defaultCatalogue = [
  ['emergency', 10],
  ['prevention', 5],
  ['cover', 2],
  ['uniform', -1],
  ['late', -2],
  ['absent', -5],
  ['asleep', -10],
] as const;

export const createDefaultScoringRules = (t: Translate): ScoringRules => ({
  // The defaults are not stored, so their ids must be the same on every read.
  catalogue: defaultCatalogue.map(([name, delta], index) => ({
    id: `00000000-0000-4000-8000-00000000000${index}`,
    title: t(`scoring.default.${name}`),
    delta,
  })),
  deltas: { inspectionPassed: 1, inspectionFailed: -3, praise: 2, complaint: -3, evaluation: 3 },
  passMark: 80,
  rewardMark: 90,
  weights: { attendance: 25, punctuality: 15, patrol: 25, inspections: 15, rating: 20 },
});
