import type { TextTable } from '../textTable';

export const calls = {
  answer: ['Answer', '接听'],
  cannotCallSelf: ['You cannot call yourself', '不能呼叫自己'],
  decline: ['Decline', '拒接'],
  dial: ['Phone', '电话'],
  hangUp: ['Hang up', '挂断'],
  'incoming.video': ['Incoming video call', '视频来电'],
  'incoming.voice': ['Incoming voice call', '语音来电'],
  incomingNotice: ['{{name}} is calling you', '{{name}}正在呼叫您'],
  missedNotice: ['Missed call from {{name}}', '来自{{name}}的未接来电'],
  notRinging: ['This call is no longer ringing', '该来电已结束或已被接听'],
  peerLost: ['Waiting for {{name}} to reconnect…', '正在等待{{name}}重新连接…'],
  ringing: ['Ringing…', '正在呼叫…'],
  video: ['Video', '视频'],
  voice: ['Voice', '语音'],
} satisfies TextTable;
