import type { TextTable } from '../textTable';

export const contractDocuments = {
  hash: ['SHA-256 of the signed PDF', '已签署 PDF 的 SHA-256'],
  open: ['Open the PDF', '查看 PDF'],
  pageCount_one: ['{{count}} page', '{{count}} 页'],
  pageCount_other: ['{{count}} pages', '{{count}} 页'],
  'problem.certified': [
    'This PDF is certified by its author, which forbids adding a signature page. Upload an uncertified copy.',
    '该 PDF 已由作者认证，不允许添加签署页。请上传未经认证的副本。',
  ],
  'problem.converter_missing': [
    'Word files need LibreOffice, which is not installed on the server. Upload a PDF, or ask the operator to install it.',
    '转换 Word 文件需要 LibreOffice，但服务器尚未安装。请上传 PDF，或联系运维人员安装。',
  ],
  'problem.damaged': [
    'The file is damaged or incomplete. Save it again and upload the new copy.',
    '文件已损坏或不完整，请重新保存后再上传。',
  ],
  'problem.embedded_text': [
    'The file includes text from another document, which the conversion would drop. Save it as a PDF in Word and upload that.',
    '文件嵌入了其他文档的内容，转换时会丢失。请在 Word 中另存为 PDF 后上传。',
  ],
  'problem.legacy_fields': [
    'This .doc file has fields, such as variables, linked objects or nested fields, whose saved values the conversion cannot keep. Open it in Word, check those values, save it as .docx or PDF, and upload that.',
    '该 .doc 文件含有变量、链接对象或嵌套域，转换时无法保留其原值。请用 Word 打开并核对这些内容，另存为 .docx 或 PDF 后上传。',
  ],
  'problem.legal_numbering': [
    'The file uses legal-style clause numbers, which the conversion would print differently. Save it as a PDF in Word and upload that.',
    '文件使用了正规形式的条款编号，转换后编号会改变。请在 Word 中另存为 PDF 后上传。',
  ],
  'problem.password': [
    'The file is protected by a password. Remove the password and upload it again.',
    '文件设有密码，请取消密码后重新上传。',
  ],
  'problem.server_error': [
    'The server could not process the file. Try again.',
    '服务器未能处理该文件，请重试。',
  ],
  'problem.timeout': [
    'The conversion took too long. Try again, or upload a PDF.',
    '转换超时，请重试或上传 PDF。',
  ],
  'problem.too_large': [
    'The file holds too much to convert. Upload it as a PDF.',
    '文件内容过多，无法转换，请上传 PDF。',
  ],
  'problem.tracked_changes': [
    'The file has tracked changes, so its final wording is unclear. Accept or reject them in Word and upload it again.',
    '文件含有修订，无法确定最终文字。请在 Word 中接受或拒绝修订后重新上传。',
  ],
  'problem.wrong_type': [
    'The content of this file is neither a PDF nor a Word document, whatever its name says.',
    '该文件的实际内容不是 PDF 或 Word 文档，与文件名无关。',
  ],
  replace: ['Choose another file', '更换文件'],
  'state.checking': ['Step 2 of 3: checking the file', '第 2 步（共 3 步）：正在检查文件'],
  'state.converting': ['Step 3 of 3: converting to PDF', '第 3 步（共 3 步）：正在转换为 PDF'],
  'state.queued': ['Step 1 of 3: waiting for the server', '第 1 步（共 3 步）：等待服务器处理'],
  title: ['Document', '合同文件'],
} satisfies TextTable;
