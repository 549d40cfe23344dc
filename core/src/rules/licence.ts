import { plusDays } from '../time';

export const licenceStatuses = ['valid', 'expiring', 'expired', 'none'] as const;
export type LicenceStatus = (typeof licenceStatuses)[number];

export const EXPIRY_WARNING_DAYS = 30;

interface Licence {
  licenceNo: string | null;
  licenceExpiresOn: string | null;
}

/** A licence is usable through `licenceExpiresOn`. One with no expiry date does not expire. */
export function getLicenceStatus(
  { licenceNo, licenceExpiresOn }: Licence,
  day: string,
): LicenceStatus {
  if (!licenceNo) return 'none';
  if (!licenceExpiresOn) return 'valid';
  if (licenceExpiresOn < day) return 'expired';
  return licenceExpiresOn <= plusDays(day, EXPIRY_WARNING_DAYS) ? 'expiring' : 'valid';
}
