import { defaultStepRules, type ApprovalSettings } from '@watchround/core/rules/approvals';
import { createDefaultScoringRules, type ScoringRules } from '@watchround/core/rules/scoring';
import { translator } from '@watchround/core/translate';
import type { Context, MemberContext } from '../../platform/context';

/** Applies until the admin chooses a currency. */
function getDefaultCurrency(timeZone: string): string {
  if (['Asia/Shanghai', 'Asia/Urumqi'].includes(timeZone)) return 'CNY';
  if (timeZone === 'Europe/London') return 'GBP';
  return timeZone.startsWith('Europe/') ? 'EUR' : 'USD';
}

const findSettings = ({ db }: Context) =>
  db.selectFrom('officeSettings').selectAll().executeTakeFirst();

export const getApprovalSettings = async (ctx: Context): Promise<ApprovalSettings> =>
  (await findSettings(ctx))?.approvals ?? {
    currency: getDefaultCurrency(ctx.company.timeZone),
    steps: defaultStepRules,
  };

export const getScoringRules = async (ctx: MemberContext): Promise<ScoringRules> =>
  (await findSettings(ctx))?.scoring ?? createDefaultScoringRules(translator(ctx.caller.language));

export async function saveOfficeSettings(
  ctx: Context,
  changes: { approvals: ApprovalSettings } | { scoring: ScoringRules },
): Promise<void> {
  await ctx.db
    .insertInto('officeSettings')
    .values(changes)
    .onConflict((row) => row.column('companyId').doUpdateSet(changes))
    .execute();
  ctx.live.involveEveryone();
}
