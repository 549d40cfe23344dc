import { overseers } from '@watchround/core/roles';
import type { TrackPoint } from '@watchround/core/routes/tracks';
import { perRuntime, type Runtime } from '../../platform/runtime';

// One event per commit would mean hundreds of messages a second on every supervisor's socket.
const PUBLISH_INTERVAL_MS = 30;

type MemberFix = TrackPoint & { memberId: string };

const getPendingFixes = perRuntime(() => new Map<string, MemberFix[]>());

function flushFixes(runtime: Runtime): void {
  const fixesByCompany = getPendingFixes(runtime);
  for (const [companyId, fixes] of fixesByCompany)
    runtime.bus.publish({
      companyId,
      to: { roles: overseers },
      event: { type: 'positions', fixes },
    });
  fixesByCompany.clear();
}

export function publishFix(runtime: Runtime, companyId: string, fix: MemberFix): void {
  const fixesByCompany = getPendingFixes(runtime);
  if (fixesByCompany.size === 0) setTimeout(flushFixes, PUBLISH_INTERVAL_MS, runtime);
  const fixes = fixesByCompany.get(companyId) ?? [];
  fixes.push(fix);
  fixesByCompany.set(companyId, fixes);
}
