import type { TextTable } from '../textTable';

export const sync = {
  discardText: [
    'It was never stored on the server, and will be gone for good.',
    '该内容从未保存到服务器，放弃后无法找回。',
  ],
  discardTitle: ['Discard this item?', '放弃此项？'],
  empty: ['Everything is sent', '已全部发送'],
  emptyHint: ['What you record without a signal waits here.', '无网络时记录的内容会在此等待发送。'],
  explanation: [
    'These are saved on this device, and are sent as soon as there is a connection.',
    '以下内容已保存在本机，联网后会立即发送。',
  ],
  fileGone: ['The file is no longer on this device', '本机上已找不到该文件'],
  notSaved: [
    'This could not be saved on the device. Free some space and try again.',
    '无法保存到本机，请清理存储空间后重试。',
  ],
  offline: ['Offline', '离线'],
  pending: ['Pending sync: {{count}}', '待同步：{{count}}'],
  refused: ['Refused', '被拒收'],
  refusedCount: ['Refused: {{count}}', '被拒收：{{count}}'],
  sendNow: ['Send now', '立即发送'],
  title: ['Pending sync', '待同步'],
  track: ['Track', '轨迹'],
  waiting: ['Waiting', '等待中'],
} satisfies TextTable;
