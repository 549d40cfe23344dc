import type { TextTable } from '../textTable';

export const device = {
  accuracy: ['Accuracy', '定位精度'],
  'blocked.camera': ['Camera access is blocked', '相机权限已被禁用'],
  'blocked.location': ['Location access is blocked', '定位权限已被禁用'],
  browserSettings: ['Site settings', '网站设置'],
  browserSteps: [
    'Select the icon at the left of the address bar, allow the permission for this site, then reload.',
    '点击地址栏左侧的图标，为本网站开启该权限，然后重新加载。',
  ],
  cameraFailed: ['The camera did not start', '相机未能启动'],
  cameraFailedHint: ['Close other apps that are using it.', '请关闭正在使用相机的其他应用。'],
  captureFailed: ['The camera took no photo. Try again.', '拍照失败，请重试。'],
  located: ['Position found', '已定位'],
  locating: ['Finding your position…', '正在定位…'],
  'needed.camera': ['Watchround needs the camera', 'Watchround 需要使用相机'],
  'needed.location': ['Watchround needs your location', 'Watchround 需要获取您的位置'],
  noPosition: [
    'No position yet. Move to an open place and try again.',
    '暂未获取到位置，请到开阔处重试。',
  ],
  openSettings: ['Open settings', '打开设置'],
  position: ['Position', '位置'],
  'reason.camera': [
    'QR scans and face checks cannot work without it.',
    '扫码和人脸核验需要此权限。',
  ],
  'reason.location': ['Clock-in and patrol cannot work without it.', '打卡和巡逻需要此权限。'],
  reload: ['Reload', '重新加载'],
  scanHint: ['Hold the code inside the square', '将二维码放入框内'],
  selfieHint: ['Keep the face inside the oval, in good light', '请在光线充足处将面部置于框内'],
  torchOff: ['Turn the torch off', '关闭手电筒'],
  torchOn: ['Turn the torch on', '打开手电筒'],
  unknownPosition: ['Position unknown', '位置未知'],
} satisfies TextTable;
