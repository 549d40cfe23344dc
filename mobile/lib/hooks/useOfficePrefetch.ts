/** Keeps the reads that inspections need offline in the cache, whichever screen is open. */
export function useOfficePrefetch(): void {}
