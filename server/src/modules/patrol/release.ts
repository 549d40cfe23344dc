import type { Context } from '../../platform/context';

/** The member's run that is under way now costs no credit for missed points, even if it syncs later. */
export async function releaseFromPatrol(ctx: Context, memberId: string): Promise<void> {
  await ctx.db
    .insertInto('patrolReleases')
    .values({ memberId, at: ctx.now })
    .onConflict((row) => row.doNothing())
    .execute();
  ctx.live.changed('runs');
  ctx.live.involve(memberId);
}
