import { PDFDocument } from '@cantoo/pdf-lib';
import { translator } from '@watchround/core/translate';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { beforeAll, describe, expect, test } from 'vitest';
import { createTextPdf } from '../../../../dev/actions/contracts';
import {
  createDocx,
  createField,
  createParagraph,
  createRun,
  setFieldMarkers,
} from '../../../../test/support/documents';
import { createStubPhoto } from '../../../../test/support/faceStub';
import { extractPdfText, isProgramMissing } from '../../../../test/support/programs';
import * as documentEngine from '../../adapters/documents/worker';
import { createLibreOfficeConverter } from '../../adapters/libreOfficeConverter';
import { convertUpload } from './conversion';

const trackedChange = `<w:p><w:ins w:id="1" w:author="a">${createRun('5000')}</w:ins></w:p>`;
const dateField = createField('DATE \\@ "yyyy-MM-dd"', createRun('2020-01-02'));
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

/** A compound file with one stream, which starts like an encrypted Word stream. */
function createCompoundFile(streamName) {
  // 0xff bytes mean "no further sector" and "no sibling" throughout.
  const [header, fat, directory, stream] = Array.from({ length: 4 }, () => Buffer.alloc(512, 0xff));
  header.write('d0cf11e0a1b11ae1', 'hex');
  header.writeUInt16LE(9, 30); // Sector shift
  header.writeInt32LE(1, 48); // Directory sector
  header.writeInt32LE(0, 76); // FAT sector
  directory.writeInt32LE(1, 76); // The root entry's child
  directory.write(`${streamName}\0`, 128, 'utf16le');
  directory.writeInt32LE(2, 128 + 116); // Stream sector
  stream.write('eca5c1000000000000000001', 'hex');
  return Buffer.concat([header, fat, directory, stream]);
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
  ['an encrypted .doc with upper-case names', 'password', createCompoundFile('WORDDOCUMENT')],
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
      const docx = createDocx(`<w:p>${dateField}</w:p>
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

    describe('a .doc with fields', () => {
      let doc, pages;

      beforeAll(async () => {
        const docx = createDocx(
          `${createParagraph('Terms of work')}
          <w:p>${createRun('Signed on ')}${dateField}</w:p>
          <w:p><w:pPr><w:pageBreakBefore/></w:pPr>${createRun('Rate ')}${createField('QUOTE 3', createRun('5000'))}</w:p>`,
          {
            header: `<w:p>${createRun('Header ')}${dateField}</w:p>`,
            footer: `<w:p>${createRun('Footer ')}${dateField}</w:p>
            <w:p>${createField('PAGE', createRun('9'))}${createRun(' of ')}${createField('NUMPAGES', createRun('9'))}</w:p>`,
          },
        );
        // LibreOffice saves the current date and no formula, so both are replaced by text of equal length.
        const content = (await createDoc(docx))
          .toString('utf16le')
          .replaceAll(/\d{4}-\d\d-\d\d/g, '2020-01-02')
          .replace(/ ?QUOTE 3/, (instruction) => '=1.5*2'.padEnd(instruction.length));
        doc = Buffer.from(content, 'utf16le');
        pages = (await convertToText(doc)).split('\f');
      });

      test.for([
        ['plain text', 0, 'Terms of work'],
        ['the saved date in the body', 0, 'Signed on 2020-01-02'],
        ['the saved date in the header', 1, 'Header 2020-01-02'],
        ['the saved date in the footer', 1, 'Footer 2020-01-02'],
        ['the saved value of a formula with a decimal point', 1, 'Rate 5000'],
      ])('keeps %s', ([, pageIndex, expected]) => {
        expect(pages[pageIndex]).toContain(expected);
      });

      test('has live page numbers', () => {
        expect(pages.join().match(/\d of \d/g)).toEqual(['1 of 2', '2 of 2']);
      });

      test('is accepted if its root entry has another name', async () => {
        const renamedDoc = Buffer.from(doc);
        renamedDoc.write('R\0', doc.indexOf('Root Entry', 0, 'utf16le'), 'utf16le');
        expect(await documentEngine.detectFormat(renamedDoc)).toEqual({ format: 'doc' });
      });

      test('is damaged if it is truncated', async () => {
        expect(await convertFile(doc.subarray(0, doc.length / 2))).toEqual({ problem: 'damaged' });
      });

      test('is damaged if a sector chain is cyclic', async () => {
        const [directoryIndex, fatIndex] = [doc.readInt32LE(48), doc.readInt32LE(76)];
        const cyclicDoc = Buffer.from(doc);
        cyclicDoc.writeInt32LE(directoryIndex, (fatIndex + 1) * 512 + directoryIndex * 4);
        expect(await convertFile(cyclicDoc)).toEqual({ problem: 'damaged' });
      });
    });

    describe('a .doc with nested fields', () => {
      let doc;

      beforeAll(async () => {
        const innerFields = ['1', '2']
          .map((digit) => createField('QUOTE 0', createRun(digit)))
          .join('');
        const field = createField('QUOTE 0', innerFields + createRun('500'));
        doc = await createDoc(
          createDocx(`<w:p>${createRun('Pay ')}${field}${createRun(' a month')}</w:p>`),
        );
      });

      test.for([
        ['value', '{|{|}{|}}', 'Pay 12500 a month'],
        ['instruction', '{{|}{|}|}', 'Pay 500 a month'],
      ])('keeps the saved value if they are in the %s', async ([, markers, expected]) => {
        setFieldMarkers(doc, markers);
        expect((await convertToText(doc)).trim()).toBe(expected);
      });

      test('is refused if they are in both the instruction and the value', async () => {
        setFieldMarkers(doc, '{{|}|{|}}');
        expect(await convertFile(doc)).toEqual({ problem: 'legacy_fields' });
      });
    });

    test.for([
      ['tracked_changes', createDocx(trackedChange)],
      ['legal_numbering', legallyNumberedDocx],
    ])('a .doc is refused for %s', async ([problem, docx]) => {
      expect(await convertFile(await createDoc(docx))).toEqual({ problem });
    });

    test('the refusal of a .doc with a variable field tells the admin what to do', async () => {
      const docx = createDocx(`<w:p>${createField('SET rate 5000', createRun('5000'))}</w:p>`);
      const { problem } = await convertFile(await createDoc(docx));
      expect(translator('en')(`contractDocuments.problem.${problem}`)).toMatch(
        /such as variables.*save it as \.docx or PDF/,
      );
    });
  },
);
