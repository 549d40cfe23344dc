import type { TextTable } from '../textTable';

export const routes = {
  addCheckpoint: ['Add checkpoint', '添加巡逻点'],
  checkpoint: ['Checkpoint', '巡逻点'],
  checkpointCount_one: ['{{count}} checkpoint', '{{count}} 个巡逻点'],
  checkpointCount_other: ['{{count}} checkpoints', '{{count}} 个巡逻点'],
  checkpointName: ['What is the checkpoint called?', '巡逻点叫什么名字？'],
  checkpoints: ['Checkpoints', '巡逻点'],
  edit: ['Edit route', '编辑路线'],
  empty: ['No routes found', '未找到路线'],
  emptyHint: [
    "A route is a post's checkpoints in walking order.",
    '路线是按行走顺序排列的岗点巡逻点。',
  ],
  moveUp: ['Move {{name}} up', '上移{{name}}'],
  nameQuestion: ['What is the route called?', '路线叫什么名字？'],
  new: ['New route', '新建路线'],
  printCodes: ['Print QR codes', '打印二维码'],
  route: ['Route', '路线'],
  search: ['Search all routes', '搜索全部路线'],
  title: ['Routes', '巡逻路线'],
} satisfies TextTable;
