import type { TextTable } from '../textTable';

export const map = {
  badCoordinates: ['Enter a latitude and a longitude in degrees', '请输入以度为单位的纬度和经度'],
  coordinates: ['Coordinates', '坐标'],
  'datum.GCJ02': ['Amap or Tencent (GCJ-02)', '高德或腾讯地图（GCJ-02）'],
  'datum.WGS84': ['GPS or BeiDou (WGS-84)', 'GPS 或北斗（WGS-84）'],
  fit: ['Show everything', '显示全部'],
  paste: ['Paste coordinates', '粘贴坐标'],
  setPlace: ['Set place', '确定位置'],
  source: ['Where are they from?', '坐标来自哪里？'],
  sourceHint: [
    'Chinese maps shift coordinates by several hundred metres.',
    '国内地图的坐标有数百米的偏移。',
  ],
  tapHint: ['Tap the map to set the place.', '点击地图设定位置。'],
  title: ['Map', '地图'],
  usePosition: ['Use my position', '使用我的位置'],
  zoomIn: ['Zoom in', '放大'],
  zoomOut: ['Zoom out', '缩小'],
} satisfies TextTable;
