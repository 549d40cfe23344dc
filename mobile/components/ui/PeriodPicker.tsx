import type { Period } from '@watchround/core/fields';
import { DayRangeInput } from './DayRangeInput';

/** Moving one end past the other moves both. */
export function PeriodPicker({
  period,
  onChange,
}: {
  period: Period;
  onChange(period: Period): void;
}) {
  function setBound(bound: keyof Period, day: string | undefined): void {
    if (!day) return;
    const changed = { ...period, [bound]: day };
    onChange(changed.from <= changed.to ? changed : { from: day, to: day });
  }

  return <DayRangeInput range={period} onChange={setBound} />;
}
