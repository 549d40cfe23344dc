import type { TextTable } from '../textTable';

export const companyDocuments = {
  add: ['Add a document', '添加文档'],
  addedOn: ['Added', '添加日期'],
  auditRemoved: ['Deleted the document {{title}}', '删除了文档“{{title}}”'],
  document: ['Document', '文档'],
  empty: ['No documents', '暂无文档'],
  emptyHint: [
    "Keep the company's licences, policies and certificates here.",
    '可在此保存公司的许可证、制度和证书。',
  ],
  fileQuestion: ['Which file?', '选择哪个文件？'],
  notes: ['Notes', '备注'],
  openFile: ['Open', '打开'],
  search: ['Search documents', '搜索文档'],
  title: ['Documents', '公司文档'],
  titleQuestion: ['What is it called?', '文档名称是什么？'],
} satisfies TextTable;

export const transients = {
  add: ['Add an entry', '新增登记'],
  address: ['Staying at', '暂住地址'],
  auditRemoved: ['Removed the temporary resident {{name}}', '删除了流动人口登记：{{name}}'],
  empty: ['No entries', '暂无登记'],
  emptyHint: [
    'Record people who stay or work at your sites for a while.',
    '可在此登记在驻点暂住或临时务工的人员。',
  ],
  entry: ['Temporary resident', '流动人口登记'],
  notes: ['Notes', '备注'],
  registeredOn: ['Registered', '登记日期'],
  search: ['Search entries', '搜索登记'],
  title: ['Temporary residents', '流动人口'],
} satisfies TextTable;
