import { PDFDocument } from '@cantoo/pdf-lib';
import { beforeAll, describe, expect, test } from 'vitest';
import { extractPdfText, isProgramMissing } from '../../../../test/support/programs';
import { createPdfDetails, createPdfTable } from '../../platform/pdfContent';
import { addEvidencePages } from './evidencePages';
import { splitIntoFontRuns } from './fonts';
import { renderReport } from './report';

const printableNames = [
  'Łukasz Żółć',
  'Şahin Yılmaz',
  'Nguyễn Đức',
  'Jiří Dvořák',
  'Дмитрий',
  'Євген Їжак',
  'Γιώργος Παπαδόπουλος',
  '김민준',
  '买买提·艾力',
];
const allNames = [...printableNames, 'Thai ก'];

const renderContent = (content) =>
  renderReport({ companyName: 'Harbour Guard', title: 'Report', content });

async function renderEvidence() {
  const document = await PDFDocument.create();
  const blocks = allNames.map((name) => ({ name, evidenceLines: [], strokes: null }));
  await addEvidencePages(document, { heading: 'Evidence', summaryLines: [], blocks });
  return document.save();
}

test('a word is set in one font', () => {
  expect(splitIntoFontRuns('保安Łukasz, 김')).toEqual([
    { text: '保安', font: 'NotoSansSC' },
    { text: 'Łukasz', font: 'NotoSans' },
    { text: ', ', font: 'NotoSansSC' },
    { text: '김', font: 'NotoSansKR' },
  ]);
});

test('a line break is not written as a code point', () => {
  expect(splitIntoFontRuns('a\nb')).toMatchObject([{ text: 'a\nb' }]);
});

describe.skipIf(isProgramMissing('pdftotext')).for([
  [
    "a report's table",
    () =>
      renderContent(
        createPdfTable(
          ['Name'],
          ['*'],
          allNames.map((name) => [name]),
        ),
      ),
  ],
  [
    "a report's detail list",
    () => renderContent(createPdfDetails(allNames.map((name) => ['Name', name]))),
  ],
  ['an evidence page', renderEvidence],
])('%s', ([, renderPdf]) => {
  let text;

  beforeAll(async () => {
    text = extractPdfText(await renderPdf());
  });

  test.for(printableNames)('prints %s', (name) => {
    expect(text).toContain(name);
  });

  test('prints a character that no font has as its code point', () => {
    expect(text).toContain('Thai [U+0E01]');
  });
});
