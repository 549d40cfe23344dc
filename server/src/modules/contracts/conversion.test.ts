import { PDFDocument } from '@cantoo/pdf-lib';
import { translator } from '@watchround/core/translate';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { createTextPdf } from '../../../../dev/actions/contracts';
import {
  createDocx,
  createField,
  createParagraph,
  createRun,
} from '../../../../test/support/documents';
import { createStubPhoto } from '../../../../test/support/faceStub';
import { extractPdfText, isProgramMissing } from '../../../../test/support/programs';
import * as documentEngine from '../../adapters/documents/worker';
import { createLibreOfficeConverter } from '../../adapters/libreOfficeConverter';
import { convertUpload } from './conversion';

const trackedChange = `<w:p><w:ins w:id="1" w:author="a">${createRun('5000')}</w:ins></w:p>`;
const dateField = `<w:p>${createField('DATE \\@ "yyyy-MM-dd"', createRun('2020-01-02'))}</w:p>`;
const legallyNumberedDocx = createDocx(
  `<w:p><w:pPr><w:numPr><w:ilvl w:val="1"/><w:numId w:val="1"/></w:numPr></w:pPr>${createRun('Pay')}</w:p>`,
  {
    numbering: `<w:abstractNum w:abstractNumId="0">
    <w:lvl w:ilvl="0"><w:numFmt w:val="upperRoman"/><w:lvlText w:val="%1"/></w:lvl>
    <w:lvl w:ilvl="1"><w:numFmt w:val="decimal"/><w:isLgl/><w:lvlText w:val="%1.%2"/></w:lvl>
    </w:abstractNum><w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>`,
  },
);

async function createModifiedPdf(modifyDocument) {
  const document = await PDFDocument.load(await createTextPdf('Terms of work'));
  modifyDocument(document);
  return document.save();
}

/** The signature and stream names of a compound file, and the start of an encrypted Word stream. */
function createCompoundFile(streamName) {
  const file = Buffer.alloc(2048);
  file.write('d0cf11e0a1b11ae1', 'hex');
  file.write('eca5c1000000000000000001', 512, 'hex');
  file.write(`Root Entry\0${streamName}`, 1024, 'utf16le');
  return file;
}

const wordConverter = createLibreOfficeConverter();
const convertFile = (file) => convertUpload({ documentEngine, wordConverter }, file);
const convertToText = async (file) => extractPdfText((await convertFile(file)).file);

test.for([
  [
    'a PDF with a password',
    'password',
    await createModifiedPdf((document) => document.encrypt({ userPassword: 'secret' })),
  ],
  [
    'a certified PDF',
    'certified',
    await createModifiedPdf(({ catalog, context }) =>
      catalog.set(context.obj('Perms'), context.obj({ DocMDP: {} })),
    ),
  ],
  ['a truncated PDF', 'damaged', (await createTextPdf('Terms')).subarray(0, 400)],
  ['an encrypted .docx', 'password', createCompoundFile('EncryptedPackage')],
  ['an encrypted .doc', 'password', createCompoundFile('WordDocument')],
  ['a spreadsheet', 'wrong_type', createCompoundFile('Workbook')],
  ['a photo', 'wrong_type', await createStubPhoto('own')],
  ['a .docx with broken XML', 'damaged', createDocx('<w:p>')],
  [
    'a .docx with 21 MB of XML',
    'too_large',
    zipSync({ ...unzipSync(createDocx('')), 'word/styles.xml': strToU8(' '.repeat(21 * 2 ** 20)) }),
  ],
  ['a .docx with a tracked change', 'tracked_changes', createDocx(trackedChange)],
  ['a .docx with legal numbering', 'legal_numbering', legallyNumberedDocx],
  ['a .docx with embedded text', 'embedded_text', createDocx('<w:altChunk r:id="chunk"/>')],
])('%s has the problem "%s"', async ([, problem, file]) => {
  expect(await convertFile(file)).toEqual({ problem });
});

test.skipIf(isProgramMissing('pdftotext'))(
  'a PDF with only an owner password keeps its text',
  async () => {
    const file = await createModifiedPdf((document) =>
      document.encrypt({ ownerPassword: 'secret' }),
    );
    expect(await convertToText(file)).toContain('Terms of work');
  },
);

describe.skipIf(isProgramMissing('soffice') || isProgramMissing('pdftotext'))(
  'with LibreOffice',
  () => {
    const createDoc = async (docx) => (await wordConverter.convert(docx, 'docx', 'doc')).file;

    test('fields keep their saved values, except for page numbers', async () => {
      const docx = createDocx(`${dateField}
      <w:p><w:fldSimple w:instr="FILENAME">${createRun('original.docx')}</w:fldSimple></w:p>
      <w:p>${createField('HYPERLINK "#pay"', createField('=2*3', createRun('5000')))}</w:p>
      <w:p>${createField('PAGE', createRun('99'))}</w:p>`);
      expect((await convertToText(docx)).trim().split(/\s+/)).toEqual([
        '2020-01-02',
        'original.docx',
        '5000',
        '1',
      ]);
    });

    test('a .doc is converted', async () => {
      expect(
        await convertToText(await createDoc(createDocx(createParagraph('Terms of work')))),
      ).toContain('Terms of work');
    });

    test.for([
      ['tracked_changes', createDocx(trackedChange)],
      ['legal_numbering', legallyNumberedDocx],
    ])('a .doc is refused for %s', async ([problem, docx]) => {
      expect(await convertFile(await createDoc(docx))).toEqual({ problem });
    });

    test('the refusal of a .doc with a date field tells the admin what to do', async () => {
      const { problem } = await convertFile(await createDoc(createDocx(dateField)));
      expect(translator('en')(`contractDocuments.problem.${problem}`)).toMatch(
        /such as a date.*save it as \.docx or PDF/,
      );
    });
  },
);
