import { attendanceRoutes } from '@watchround/core/routes/attendance';
import { moved } from '@watchround/core/rules/geo';
import { between, HOUR, MINUTE, SECOND } from '@watchround/core/time';
import { signIn } from '../actions/accounts';
import { sendPosition, submitClocking } from '../actions/duty';
import { samplePosts } from '../sample/sites';
import { sampleStaff, toSampleEmail } from '../sample/staff';
import type { ControlledServer } from '../server/controlledServer';

const STEP_INTERVAL_MS = 3 * SECOND;
const LAP_MS = 6 * MINUTE;
const MAX_CLOCK_IN_AGE_MS = 8 * HOUR;

/** Moves each sample guard in a circle inside their post. The first guard is left to the developer. */
export async function startGuardSimulator(server: ControlledServer): Promise<void> {
  const guards = sampleStaff.filter(({ role }) => role === 'guard');
  for (const [index, { login }] of [...guards.entries()].slice(1)) {
    const guard = await signIn(server, toSampleEmail(login));
    const { place, radiusM } = samplePosts[index % samplePosts.length]!;
    const [latest] = (await guard.call(attendanceRoutes.mine, {})).records;
    if (latest?.type !== 'in' || between(latest.at, server.getTime()) > MAX_CLOCK_IN_AGE_MS)
      await submitClocking(guard, 'in', place);

    const timer = setInterval(() => {
      const angle = index + (2 * Math.PI * Date.now()) / LAP_MS;
      sendPosition(
        guard,
        moved(place, 0.6 * radiusM * Math.sin(angle), 0.6 * radiusM * Math.cos(angle)),
      ).catch((error: Error) => {
        console.warn(`Simulation of ${login} stopped: ${error.message}`);
        clearInterval(timer);
      });
    }, STEP_INTERVAL_MS);
  }
}
