import type { ScanVerdict } from '@watchround/core/rules/checkpoint';
import { useFormats } from './useFormats';
import { useText } from './useText';

/** Returns a function that explains a scan's verdict. */
export function useScanText(): (
  verdict: ScanVerdict,
  checkpointName: string | undefined,
) => string {
  const t = useText();
  const formats = useFormats();
  return ({ outcome, distanceM, lastFixAgeMs }, name = '') => {
    const text = t(`patrol.outcome.${outcome}`, {
      name,
      distance: formats.distance(Math.ceil(distanceM ?? 0)),
    });
    return lastFixAgeMs === null
      ? text
      : `${text} · ${t('patrol.lastFixUsed', { age: formats.duration(lastFixAgeMs) })}`;
  };
}
