import pLimit, { type LimitFunction } from 'p-limit';
import { perRuntime, type Runtime } from './runtime';

// Fewer than a company's transactions, so that an SOS never queues behind refetching screens.
const MAX_READS_PER_COMPANY = 3;

const getReadLimits = perRuntime(() => new Map<string | undefined, LimitFunction>());

export function limitRead<T>(
  runtime: Runtime,
  companyId: string | undefined,
  read: () => Promise<T>,
): Promise<T> {
  const readLimits = getReadLimits(runtime);
  const runLimited = readLimits.get(companyId) ?? pLimit(MAX_READS_PER_COMPANY);
  readLimits.set(companyId, runLimited);
  return runLimited(read);
}
