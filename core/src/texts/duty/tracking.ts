import type { TextTable } from '../textTable';

export const tracking = {
  'mode.background': ['Your track is being recorded', '正在记录轨迹'],
  'mode.foreground': ['Your track is recorded while the app is open', '仅在应用打开时记录轨迹'],
  'mode.off': ['Your track is not being recorded', '未记录轨迹'],
  noticeBody: ['Your track is recorded until you go off duty.', '下岗前将持续记录您的轨迹。'],
  noticeTitle: ['Watchround: on duty', 'Watchround：值勤中'],
} satisfies TextTable;
