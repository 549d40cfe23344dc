import { strToU8, zipSync } from 'fflate';
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openStream } from '../../server/src/adapters/documents/compoundFile';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const NAMESPACES = `xmlns:w="${SCHEMAS}/wordprocessingml/2006/main" xmlns:r="${SCHEMAS}/officeDocument/2006/relationships"`;

export const createRun = (text) => `<w:r><w:t xml:space="preserve">${text}</w:t></w:r>`;
export const createParagraph = (text) => `<w:p>${createRun(text)}</w:p>`;

export function createField(instruction, savedRuns) {
  const createMarker = (type) => `<w:r><w:fldChar w:fldCharType="${type}"/></w:r>`;
  return `${createMarker('begin')}<w:r><w:instrText>${instruction}</w:instrText></w:r>${createMarker('separate')}${savedRuns}${createMarker('end')}`;
}

export const createRelationship = (id, type, target, mode = 'Internal') =>
  `<Relationship Id="${id}" Type="${SCHEMAS}/officeDocument/2006/relationships/${type}" Target="${target}" TargetMode="${mode}"/>`;

export function createDocx(
  body,
  { numbering = '', relationships = '', header = '<w:p/>', footer = '<w:p/>' } = {},
): Buffer {
  const section = `<w:sectPr><w:headerReference w:type="default" r:id="header"/><w:footerReference w:type="default" r:id="footer"/></w:sectPr>`;
  const wrapRelationships = (content) =>
    strToU8(
      `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${content}</Relationships>`,
    );
  const contentType = 'application/vnd.openxmlformats-officedocument.wordprocessingml';
  return Buffer.from(
    zipSync({
      '[Content_Types].xml': strToU8(`<Types xmlns="${SCHEMAS}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Override PartName="/word/document.xml" ContentType="${contentType}.document.main+xml"/>
      <Override PartName="/word/header.xml" ContentType="${contentType}.header+xml"/>
      <Override PartName="/word/footer.xml" ContentType="${contentType}.footer+xml"/>
      <Override PartName="/word/numbering.xml" ContentType="${contentType}.numbering+xml"/></Types>`),
      '_rels/.rels': wrapRelationships(
        createRelationship('main', 'officeDocument', 'word/document.xml'),
      ),
      'word/_rels/document.xml.rels': wrapRelationships(
        ['numbering', 'header', 'footer']
          .map((part) => createRelationship(part, part, `${part}.xml`))
          .join('') + relationships,
      ),
      'word/document.xml': strToU8(
        `<w:document ${NAMESPACES}><w:body>${body}${section}</w:body></w:document>`,
      ),
      'word/header.xml': strToU8(`<w:hdr ${NAMESPACES}>${header}</w:hdr>`),
      'word/footer.xml': strToU8(`<w:ftr ${NAMESPACES}>${footer}</w:ftr>`),
      'word/numbering.xml': strToU8(`<w:numbering ${NAMESPACES}>${numbering}</w:numbering>`),
    }),
  );
}

/**
 * Changes the nesting of the body's fields in a .doc that LibreOffice wrote, which cannot save a field
 * inside an instruction. `markers` has `{`, `|` or `}` for each marker. All fields become IF fields.
 */
export function setFieldMarkers(doc: Buffer, markers: string): void {
  const [textStartOffset, fieldTableOffset, ifFieldType] = [24, 282, 7];
  const markerCodes = { '{': 0x13, '|': 0x14, '}': 0x15 };
  const wordStream = openStream(doc, 'WordDocument');
  const tableStream = openStream(doc, '1Table');
  const text = wordStream.content.subarray(wordStream.content.readUInt32LE(textStartOffset));
  const positions = tableStream.content.subarray(wordStream.content.readUInt32LE(fieldTableOffset));
  const descriptors = positions.subarray(4 * (markers.length + 1));
  for (const [index, marker] of [...markers].entries()) {
    text.writeUInt16LE(markerCodes[marker], 2 * positions.readUInt32LE(4 * index));
    descriptors.set([markerCodes[marker], marker === '{' ? ifFieldType : 0], 2 * index);
  }
  wordStream.saveContent();
  tableStream.saveContent();
}

/** Parses poppler's report, since `pdfsig` exits with 0 on a tampered file. */
export function verifyPdfSignatures(pdf: Uint8Array) {
  const directory = mkdtempSync(path.join(tmpdir(), 'watchround-test-'));
  const pdfPath = path.join(directory, 'signed.pdf');
  writeFileSync(pdfPath, pdf);
  const { stdout } = spawnSync('pdfsig', ['-nocert', pdfPath], { encoding: 'utf8' });
  rmSync(directory, { recursive: true });
  return stdout
    .split(/Signature #\d+:/)
    .slice(1)
    .map((report) => ({
      name: report.match(/Common Name: (.*)/)?.[1],
      type: report.match(/Signature Type: (.*)/)?.[1],
      validation: report.match(/Signature Validation: (.*)/)?.[1],
      coversWholeFile: report.includes('- Total document signed'),
    }));
}

export const hashFile = (file) => createHash('sha256').update(file).digest('hex');

/** Changes the minor version in the header, which leaves the file readable. */
export const changeOneByte = (pdf) =>
  Buffer.from(pdf).fill('4', '%PDF-1.'.length, '%PDF-1.7'.length);
