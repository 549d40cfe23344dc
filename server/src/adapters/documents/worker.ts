export { issueCertificate } from './certificates';
export { freezeDoc } from './doc';
export { freezeDocx } from './docx';
export { detectFormat } from './format';
export { preparePdf } from './preparation';
export { renderReport } from './report';
export { sealPdf } from './signatures';
export { readWorkbook } from './workbook';
