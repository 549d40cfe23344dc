export const faceVerdicts = ['match', 'doubtful', 'mismatch', 'not_enrolled', 'no_face'] as const;
export type FaceVerdict = (typeof faceVerdicts)[number];

export const MATCH_THRESHOLD = 0.4;
const REVIEW_THRESHOLD = 0.3;

/** The cosine of two embeddings of unit length. */
const similarity = (a: number[], b: number[]): number =>
  a.reduce((sum, value, index) => sum + value * (b[index] ?? 0), 0);

export function judgeFace(seen: number[], enrolled: number[][]): FaceVerdict {
  if (enrolled.length === 0) return 'not_enrolled';
  const best = Math.max(...enrolled.map((template) => similarity(seen, template)));
  if (best >= MATCH_THRESHOLD) return 'match';
  return best >= REVIEW_THRESHOLD ? 'doubtful' : 'mismatch';
}
