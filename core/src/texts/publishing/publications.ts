import type { TextTable } from '../textTable';

export const publications = {
  bodyHint: [
    'Format with # Heading, **bold**, - list and [link](https://…).',
    '可使用 # 标题、**加粗**、- 列表、[链接](https://…) 排版。',
  ],
  bodyQuestion: ['What does it say?', '正文内容是什么？'],
  delete: ['Delete', '删除'],
  deleteText: ['This cannot be undone.', '删除后无法恢复。'],
  drafts: ['Drafts', '草稿箱'],
  editorMode: ['Write or preview', '撰写或预览'],
  image: ['[Picture: {{description}}]', '[图片：{{description}}]'],
  noDrafts: ['No drafts', '暂无草稿'],
  noDraftsHint: [
    'What you save or withdraw stays here until you publish it.',
    '已保存或已撤回的内容在发布前会保留在这里。',
  ],
  nothingToPreview: ['Nothing written yet', '尚无内容'],
  preview: ['Preview', '预览'],
  'setState.published': ['Publish', '发布'],
  'setState.withdrawn': ['Withdraw', '撤回'],
  'setStateText.published': [
    'Everyone in every company can then read it.',
    '发布后，所有公司的用户均可阅读。',
  ],
  'setStateText.withdrawn': [
    'Readers no longer see it. It stays under Drafts.',
    '撤回后读者将无法查看，内容保留在草稿箱。',
  ],
  saveDraft: ['Save draft', '保存草稿'],
  'state.draft': ['Draft', '草稿'],
  'state.published': ['Published', '已发布'],
  'state.withdrawn': ['Withdrawn', '已撤回'],
  titleQuestion: ['What is the title?', '标题是什么？'],
  unavailable: ['This is no longer published', '该内容已不再公开'],
  write: ['Write', '撰写'],
} satisfies TextTable;

export const tenders = {
  allKinds: ['All types', '全部类型'],
  allRegions: ['All regions', '全部地区'],
  edit: ['Edit tender', '编辑招标信息'],
  empty: ['No tenders found', '未找到招标信息'],
  emptyHint: ['Subscribe to keywords to hear of new ones.', '订阅关键词后，有新信息时会通知您。'],
  'kind.award': ['Award', '中标公告'],
  'kind.notice': ['Notice', '招标公告'],
  'kind.preview': ['Project preview', '项目预告'],
  kindQuestion: ['Which type?', '属于哪种类型？'],
  keywordsHint: [
    'Separate them with commas. You get one notification for each tender that contains any of them. Leave blank to unsubscribe.',
    '多个关键词用逗号分隔。每条含有任一关键词的信息只通知一次，留空则取消订阅。',
  ],
  keywordsQuestion: ['Which keywords?', '订阅哪些关键词？'],
  keywordTooLong: [
    'One keyword is too long. Separate them with commas.',
    '有关键词过长，请用逗号分隔。',
  ],
  matchNotice: ['New tender: {{title}}', '新招标信息：{{title}}'],
  new: ['Write a tender', '撰写招标信息'],
  regionQuestion: ['Which region?', '属于哪个地区？'],
  search: ['Search tenders', '搜索招标信息'],
  subscribe: ['Subscribe to keywords', '订阅关键词'],
  subscribedTo: ['Subscribed to: {{keywords}}', '已订阅：{{keywords}}'],
  tender: ['Tender', '招标详情'],
  title: ['Tenders', '招标信息'],
} satisfies TextTable;

export const culture = {
  edit: ['Edit article', '编辑文章'],
  empty: ['Nothing found', '暂无内容'],
  emptyHint: [
    'What industry associations publish appears here.',
    '行业协会发布的内容会显示在这里。',
  ],
  new: ['Write an article', '撰写文章'],
  search: ['Search by title', '按标题搜索'],
  'section.culture': ['Articles', '文章'],
  'section.library': ['Library', '文库'],
  'section.news': ['News', '资讯'],
  sectionQuestion: ['Which section?', '属于哪个栏目？'],
  title: ['Culture', '行业文化'],
} satisfies TextTable;
