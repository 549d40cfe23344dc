import type { TextTable } from '../textTable';

export const posts = {
  addFirst: ['There are no posts yet. Add one under Posts.', '还没有岗点，请先在“岗点”中添加。'],
  all: ['All posts', '全部岗点'],
  edit: ['Edit post', '编辑岗点'],
  empty: ['No posts yet', '暂无岗点'],
  emptyHint: [
    'A post is a site that you guard. Shifts and routes belong to one.',
    '岗点即您守护的场所，班次和路线都归属于岗点。',
  ],
  geofence: ['Geofence', '电子围栏'],
  nameQuestion: ['What is the post called?', '岗点叫什么名字？'],
  new: ['New post', '新建岗点'],
  noMatch: ['No posts match', '没有符合条件的岗点'],
  placeQuestion: ['Where is it?', '位置在哪里？'],
  post: ['Post', '岗点'],
  radius: ['Geofence radius in metres', '围栏半径（米）'],
  radiusHint: ['A clock-in is valid inside this circle.', '在此范围内打卡才有效。'],
  roster: ["This week's roster", '本周排班'],
  search: ['Search posts', '搜索岗点'],
  title: ['Posts', '岗点'],
  which: ['Which post?', '哪个岗点？'],
} satisfies TextTable;
