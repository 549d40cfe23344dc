import type { TextTable } from '../textTable';

export const cameras = {
  add: ['Add a camera', '添加摄像头'],
  address: ['Publishing address', '推流地址'],
  addressHint: [
    'Enter this address in the camera or its encoder, and set it to H.264. Keep it secret: it is shown only now.',
    '请在摄像头或编码器中填入此地址，并将编码设为 H.264。请妥善保密，该地址仅显示这一次。',
  ],
  'audit.added': ['Added the camera {{name}}', '添加了摄像头{{name}}'],
  'audit.removed': ['Removed the camera {{name}}', '移除了摄像头{{name}}'],
  'audit.rotated': ['Replaced the publishing address of {{name}}', '更换了{{name}}的推流地址'],
  empty: ['No cameras', '暂无摄像头'],
  emptyHint: [
    'An admin adds cameras to posts under Site video.',
    '管理员可在“现场视频”中为岗点添加摄像头。',
  ],
  emptyHintAdmin: [
    'Add a camera to a post to watch it here and on the dashboard.',
    '为岗点添加摄像头后，即可在这里和看板上观看。',
  ],
  'hint.live': ['Connecting to the camera…', '正在连接摄像头…'],
  'hint.offline': ['The camera is not sending video.', '摄像头当前没有推送视频。'],
  'hint.unconfigured': [
    'Site video needs MediaMTX. Ask whoever runs the server to set it up.',
    '现场视频需要 MediaMTX，请联系服务器运维人员进行配置。',
  ],
  'hint.unreachable': [
    'MediaMTX does not answer. Ask whoever runs the server to check it.',
    'MediaMTX 无响应，请联系服务器运维人员检查。',
  ],
  nameQuestion: ['What does it show?', '拍摄的是哪里？'],
  noAddress: [
    'There is no address until MediaMTX is set up on the server. Then choose “New address”.',
    '服务器配置 MediaMTX 之后才有推流地址，届时请选择“更换地址”。',
  ],
  postQuestion: ['At which post?', '位于哪个岗点？'],
  removeWarning: [
    'Its address stops working, and nobody can watch it.',
    '其推流地址将失效，任何人都无法再观看。',
  ],
  rotate: ['New address', '更换地址'],
  rotateWarning: [
    'The camera is offline until you enter the new address in it.',
    '在摄像头中填入新地址之前，它将处于离线状态。',
  ],
  showAll: ['All cameras', '全部摄像头'],
  'status.live': ['Live', '直播中'],
  'status.offline': ['Offline', '离线'],
  'status.unconfigured': ['Not set up', '未配置'],
  'status.unreachable': ['Unavailable', '不可用'],
  title: ['Site video', '现场视频'],
} satisfies TextTable;
