import type { TextTable } from '../textTable';

export const media = {
  attachments: ['Photos and voice', '照片与语音'],
  choosePhotos: ['Choose photos', '从相册选择'],
  clips: ['Voice clips', '语音'],
  clipTooLong: ['A voice clip may last at most {{limit}} s', '每段语音最长 {{limit}} 秒'],
  damaged: ['The file is damaged or incomplete', '文件已损坏或不完整'],
  'kind.document': ['Document', '文档'],
  'kind.pdf': ['PDF file', 'PDF 文件'],
  'kind.photo': ['Photo', '照片'],
  'kind.video': ['Video', '视频'],
  'kind.voice': ['Voice clip', '语音'],
  'not.document': [
    'This is not a PDF, an office document or a picture',
    '该文件不是 PDF、办公文档或图片',
  ],
  'not.pdf': ['This is not a PDF file', '该文件不是 PDF'],
  'not.photo': ['This is not a JPEG, PNG or WebP photo', '该文件不是 JPEG、PNG 或 WebP 照片'],
  'not.video': ['This is not an MP4, MOV or WebM video', '该文件不是 MP4、MOV 或 WebM 视频'],
  'not.voice': ['This is not a sound recording', '该文件不是录音'],
  onItsWay: ['On its way', '传输中'],
  openPhoto: ['Open photo', '查看照片'],
  photos: ['Photos', '照片'],
  playClip: ['Play voice clip', '播放语音'],
  record: ['Record a voice clip', '录制语音'],
  removeClip: ['Remove voice clip', '删除语音'],
  removePhoto: ['Remove photo', '删除照片'],
  stopClip: ['Stop playing', '停止播放'],
  stopRecording: [
    'Stop recording ({{seconds}} / {{limit}} s)',
    '停止录音（{{seconds}} / {{limit}} 秒）',
  ],
  surplusPhotos: [
    'There was room for {{count}} more. The rest were not added.',
    '只能再添加 {{count}} 张，其余未添加。',
  ],
  takePhoto: ['Take photo', '拍照'],
  tooLarge: ['The file may be at most {{limit}} MB', '文件不能超过 {{limit}} MB'],
  tooManyPixels: [
    'A photo may have at most {{limit}} megapixels',
    '照片不能超过 {{limit}} 百万像素',
  ],
} satisfies TextTable;
