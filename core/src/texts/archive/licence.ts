import type { TextTable } from '../textTable';

export const licence = {
  'status.expired': ['Licence expired', '证件已过期'],
  'status.expiring': ['Licence expiring', '证件即将到期'],
  'status.none': ['No licence', '无证件'],
  'status.valid': ['Licence valid', '证件有效'],
} satisfies TextTable;
