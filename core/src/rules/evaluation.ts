import { z } from 'zod';
import { evaluationFactors, type EvaluationWeights } from './scoring';

export const MAX_RATING = 5;

/** From 0 to 1, or null where there is no data. */
const rate = z.number().nullable();
export const evaluationRates = z.object({
  attendance: rate,
  punctuality: rate,
  patrol: rate,
  inspections: rate,
  rating: rate,
});
export type EvaluationRates = z.infer<typeof evaluationRates>;

/** The weighted mean of the rates that have data, from 0 to 100 with one decimal. Null if none has. */
export function calculateTotal(rates: EvaluationRates, weights: EvaluationWeights): number | null {
  const factors = evaluationFactors.filter((factor) => rates[factor] !== null);
  const weightSum = factors.reduce((sum, factor) => sum + weights[factor], 0);
  const weightedSum = factors.reduce((sum, factor) => sum + weights[factor] * rates[factor]!, 0);
  return weightSum === 0 ? null : Math.round((1000 * weightedSum) / weightSum) / 10;
}
