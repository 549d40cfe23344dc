import type { Translate } from '../translate';

const defaultCategoryKeys = [
  'intrusion',
  'theft',
  'fire',
  'medical',
  'damage',
  'disturbance',
  'hazard',
  'other',
] as const;
export const alarmCategoryKeys = ['sos', 'check_call', 'card_alarm', 'fence_exit'] as const;
export const categoryKeys = [...defaultCategoryKeys, 'failed_check', ...alarmCategoryKeys] as const;
export type CategoryKey = (typeof categoryKeys)[number];
export type AlarmCategoryKey = (typeof alarmCategoryKeys)[number];

export const severities = ['low', 'medium', 'high', 'critical'] as const;

interface Category {
  key: CategoryKey | null;
  name: string | null;
}

export const isAlarmCategory = ({ key }: Category): boolean =>
  alarmCategoryKeys.some((alarmKey) => alarmKey === key);

/** Only the server opens incidents in these categories, and a company cannot edit them. */
export const isSystemCategory = (category: Category): boolean =>
  category.key === 'failed_check' || isAlarmCategory(category);

export const getCategoryLabel = (t: Translate, { key, name }: Category): string =>
  name ?? t(`incidents.category.${key ?? 'other'}`);

/** For example "#12 Intrusion". */
export const getIncidentTitle = (
  t: Translate,
  incident: { number: number; category: Category },
): string => `#${incident.number} ${getCategoryLabel(t, incident.category)}`;
