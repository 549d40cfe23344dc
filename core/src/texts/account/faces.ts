import type { TextTable } from '../textTable';

export const faces = {
  added: ['Face photo added', '已添加人脸照片'],
  check: ['Face check', '人脸核验'],
  hint: [
    'Selfies are compared with these. Use clear photos taken from the front.',
    '自拍将与这些照片比对，请使用清晰的正面照。',
  ],
  noConsent: [
    '{{name}} has not agreed to face checks. They can do so in Settings.',
    '{{name}}尚未同意人脸核验，可由本人在设置中授权。',
  ],
  removed: ['Face photo removed', '已删除人脸照片'],
  removeText: [
    'It is deleted for good, and no longer used in face checks.',
    '照片将被永久删除，不再用于人脸核验。',
  ],
  removeTitle: ['Remove this photo?', '删除这张照片？'],
  'retake.no_face': ['No face was found in this photo', '照片中未检测到人脸'],
  'retake.too_dark': [
    'The photo is too dark. Take it again in better light.',
    '照片太暗，请在光线充足处重拍。',
  ],
  title: ['Face photos', '人脸照片'],
  'verdict.doubtful': ['Uncertain match', '比对存疑'],
  'verdict.match': ['Matches', '比对一致'],
  'verdict.mismatch': ["Someone else's face", '非本人'],
  'verdict.no_face': ['No face found', '未检测到人脸'],
  'verdict.not_enrolled': [
    'Face found, no staff photo to compare',
    '检测到人脸，但无档案照片可比对',
  ],
} satisfies TextTable;
