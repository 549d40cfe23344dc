import type { TextTable } from '../textTable';

export const sos = {
  call: ['Phone {{name}}', '致电{{name}}'],
  checkCall: ['Check call', '平安确认'],
  checkCallDue: ['Check call: confirm by {{time}}', '平安确认：请在 {{time}} 前确认'],
  checkCallNext: ['Next check call at {{time}}', '下次平安确认：{{time}}'],
  checkCallNotice: ['Check call: confirm that you are OK', '平安确认：请确认您是否安全'],
  checkCallQueued: ['Your confirmation is not delivered yet', '您的平安确认尚未送达'],
  confirmSafe: ['I am OK', '我很安全'],
  countdown: ['Sending SOS', '即将发出紧急求助'],
  delivered: ['Alarm delivered. Waiting for a supervisor.', '警报已送达，等待主管确认。'],
  holdHint: ['Hold the SOS button for a second to send', '长按 SOS 按钮一秒即可发送'],
  holdLabel: ['Hold for SOS', '长按紧急求助'],
  idle: ['No alarm is active', '当前没有警报'],
  noContacts: ['No supervisor has a phone number on record.', '尚无主管登记手机号。'],
  notDelivered: [
    'SOS not delivered yet. The app keeps trying.',
    '紧急求助尚未送达，应用会持续重试。',
  ],
  title: ['SOS', '紧急求助'],
  volumeHint: [
    'Or press a volume key five times quickly. This works only while the app is open and the phone is unlocked, and not during a call or playback.',
    '也可快速按五次音量键。仅在应用打开且手机已解锁时有效，通话或播放期间无效。',
  ],
  withdraw: ['Withdraw false alarm', '撤回误报'],
  withdrawal: ['Alarm withdrawal', '撤回警报'],
  withdrawalQueued: ['Your withdrawal is not delivered yet', '撤回请求尚未送达'],
  withdrawText: [
    'Supervisors are told that you are safe. The alarm stays on record.',
    '将告知主管您已安全，警报记录会保留。',
  ],
} satisfies TextTable;
