import type { TextTable } from '../textTable';

export const staffImport = {
  ambiguousDate: [
    '{{value}} can be read two ways. Choose the order of day and month.',
    '{{value}} 有两种读法，请选择日和月的顺序。',
  ],
  ambiguousName: [
    'Another row or staff member has this name. Give each an employee number, in the file and in their record.',
    '其他行或现有员工中有同名者，请在文件和档案中分别填写工号以便区分。',
  ],
  chooseAnother: ['Choose another file', '选择其他文件'],
  columnError: ['{{column}}: {{message}}', '{{column}}：{{message}}'],
  columnsHint: [
    'Only the name is required. The other columns are role, status, phone, e-mail, employee number, job title, hire date, ID number, licence number, licence expiry, address and emergency contact.',
    '只有姓名为必填列。其他可用列：角色、状态、手机号、邮箱、工号、职务、入职日期、身份证号、保安员证号、有效期至、住址、紧急联系人。',
  ],
  commit: ['Import ({{rowCount}})', '导入（{{rowCount}}）'],
  'dateOrder.dayFirst': ['Day first', '日在前'],
  'dateOrder.monthFirst': ['Month first', '月在前'],
  dateOrderQuestion: ['How are the dates written?', '日期按什么顺序书写？'],
  errorsHint: [
    'Rows with errors are left out. Correct them and import the file again: nobody is added twice.',
    '有错误的行不会导入。修正后可再次导入该文件，不会重复添加。',
  ],
  existingHint: [
    'People who are already on the staff keep their name, role, status and contacts. Blank cells change nothing.',
    '现有员工的姓名、角色、状态和联系方式保持不变，空白单元格不会改动原有内容。',
  ],
  extraCells: [
    'This row has more cells than the header. Check for a stray separator.',
    '该行的单元格多于表头，请检查是否有多余的分隔符。',
  ],
  fileHint: [
    'Choose a CSV or XLSX file of up to {{limit}} people, with English or Chinese headings. You see a preview before anything is saved.',
    '请选择 CSV 或 XLSX 文件，最多 {{limit}} 人，表头可用中文或英文。保存前会先显示预览。',
  ],
  ignoredColumns: ['Columns left out: {{columns}}', '未导入的列：{{columns}}'],
  imported: [
    'Imported staff: {{newCount}} new, {{changedCount}} changed',
    '已导入员工：新增 {{newCount}} 人，更新 {{changedCount}} 人',
  ],
  invalidDate: ['{{value}} is not a date', '{{value}} 不是有效日期'],
  invalidQuotes: [
    'A quotation mark in row {{rowNumber}} is not closed',
    '第 {{rowNumber}} 行的引号未闭合',
  ],
  multipleSheets: [
    'Several sheets list people. Save each as its own file.',
    '多个工作表都含有人员名单，请分别另存为单独的文件。',
  ],
  noHeader: [
    'No header row was found. One column must be headed Name or 姓名.',
    '未找到表头，必须有一列的标题为“姓名”或“Name”。',
  ],
  noRows: ['The file has no people below its header', '表头下方没有人员数据'],
  'outcome.changed': ['Changed', '更新'],
  'outcome.error': ['Error', '错误'],
  'outcome.new': ['New', '新增'],
  'outcome.unchanged': ['Unchanged', '无变化'],
  repeatedColumn: [
    'Two columns both mean "{{column, text}}". Rename or remove one.',
    '有两列都表示“{{column, text}}”，请重命名或删除其中一列。',
  ],
  repeatedValue: ['Same as in row {{rowNumber}}', '与第 {{rowNumber}} 行重复'],
  row: ['Row {{rowNumber}}', '第 {{rowNumber}} 行'],
  title: ['Import staff', '导入员工'],
  tooManyRows: [
    'The file is too large. Split it into files of at most {{limit}} rows.',
    '文件过大，请拆分为每个不超过 {{limit}} 行的文件。',
  ],
  truncatedNumber: [
    'Excel has cut off digits. Format the column as text and type the number again.',
    'Excel 已丢失部分数字，请将该列设为文本格式后重新输入。',
  ],
  unknownRole: [
    '{{value}} is not a role. Use Guard, Supervisor, Gate operator or Admin.',
    '“{{value}}”不是有效角色，请填写保安员、主管、门岗或管理员。',
  ],
  unknownStatus: [
    '{{value}} is not a status. Use Employed or Left.',
    '“{{value}}”不是有效状态，请填写在职或离职。',
  ],
  unreadable: [
    'This file cannot be read. Save it as XLSX or CSV UTF-8, without a password.',
    '无法读取该文件，请另存为不带密码的 XLSX 或 CSV UTF-8 文件。',
  ],
} satisfies TextTable;
