import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { id } from '../fields';

export const drawPair = z.object({ inspectorId: id, postId: id });
export type DrawPair = z.infer<typeof drawPair>;

export const drawInput = z.object({
  inspectorIds: z.array(id),
  postIds: z.array(id),
  exclusions: z.array(drawPair),
  count: z.number(),
  seed: z.string(),
});
export type DrawInput = z.infer<typeof drawInput>;

/** The n-th choice, from 0, takes the first 32 bits of SHA-256("seed:n") modulo the option count. */
function createChooser(seed: string): (options: string[]) => string {
  let choiceCount = 0;
  return (options) => {
    const digest = sha256(utf8ToBytes(`${seed}:${choiceCount++}`));
    return options[new DataView(digest.buffer, digest.byteOffset).getUint32(0) % options.length]!;
  };
}

/**
 * Draws distinct posts, and for each an inspector among the permitted ones who have the fewest
 * pairs so far. Returns fewer than `count` pairs if too few posts have a permitted inspector.
 * Stored draws are replayed with this function, so its results must never change.
 */
export function drawPairs({
  inspectorIds,
  postIds,
  exclusions,
  count,
  seed,
}: DrawInput): DrawPair[] {
  const chooseOne = createChooser(seed);
  const excludedKeys = new Set(
    exclusions.map(({ inspectorId, postId }) => `${inspectorId}:${postId}`),
  );
  const listPermitted = (postId: string) =>
    inspectorIds.filter((inspectorId) => !excludedKeys.has(`${inspectorId}:${postId}`));
  const pairs: DrawPair[] = [];
  const countPairs = (inspectorId: string) =>
    pairs.filter((pair) => pair.inspectorId === inspectorId).length;
  let remainingPostIds = postIds.filter((postId) => listPermitted(postId).length > 0);

  while (pairs.length < count && remainingPostIds.length > 0) {
    const postId = chooseOne(remainingPostIds);
    const permittedIds = listPermitted(postId);
    const minPairCount = Math.min(...permittedIds.map(countPairs));
    pairs.push({
      postId,
      inspectorId: chooseOne(
        permittedIds.filter((inspectorId) => countPairs(inspectorId) === minPairCount),
      ),
    });
    remainingPostIds = remainingPostIds.filter((otherId) => otherId !== postId);
  }
  return pairs;
}
