import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { beforeAll, describe, expect, test } from 'vitest';
import { drawScenePhoto } from '../../../dev/actions/photos';
import { createDocx, createRelationship } from '../../../test/support/documents';
import { isProgramMissing } from '../../../test/support/programs';
import { createLibreOfficeConverter } from './libreOfficeConverter';

const DRAWING_SCHEMAS = 'http://schemas.openxmlformats.org/drawingml/2006';
const createLinkedImage = (
  relationshipId,
) => `<w:p><w:r><w:drawing xmlns:wp="${DRAWING_SCHEMAS}/wordprocessingDrawing" xmlns:a="${DRAWING_SCHEMAS}/main" xmlns:pic="${DRAWING_SCHEMAS}/picture">
  <wp:inline><wp:extent cx="2000000" cy="1500000"/><wp:docPr id="1" name="image"/><a:graphic><a:graphicData uri="${DRAWING_SCHEMAS}/picture">
  <pic:pic><pic:blipFill><a:blip r:link="${relationshipId}"/></pic:blipFill><pic:spPr/></pic:pic>
  </a:graphicData></a:graphic></wp:inline></w:drawing></w:r></w:p>`;

async function convertLinkedImages(urls, format) {
  const docx = createDocx(urls.map((_, index) => createLinkedImage(`image${index}`)).join(''), {
    relationships: urls
      .map((url, index) => createRelationship(`image${index}`, 'image', url, 'External'))
      .join(''),
  });
  const converter = createLibreOfficeConverter();
  const input = format === 'doc' ? (await converter.convert(docx, 'docx', 'doc')).file : docx;
  return (await converter.convert(input, format, 'pdf')).file;
}

describe.skipIf(isProgramMissing('soffice')).for(['docx', 'doc'])('converting a .%s', (format) => {
  const requestedUrls = [];
  let pdf;

  beforeAll(async () => {
    const imageServer = createServer((request, response) => {
      requestedUrls.push(request.url);
      response.end();
    }).listen(0, '127.0.0.1');
    await once(imageServer, 'listening');
    const directory = await mkdtemp(path.join(tmpdir(), 'watchround-test-'));
    const imagePath = path.join(directory, 'image.jpg');
    await writeFile(imagePath, await drawScenePhoto());
    pdf = await convertLinkedImages(
      [`http://127.0.0.1:${imageServer.address().port}/image.jpg`, pathToFileURL(imagePath).href],
      format,
    );
    return async () => {
      imageServer.close();
      await rm(directory, { recursive: true });
    };
  });

  test('requests no linked URL', () => {
    expect(requestedUrls).toEqual([]);
  });

  test('embeds no linked local file', () => {
    expect(pdf.includes('/DCTDecode')).toBe(false);
  });
});

test.skipIf(isProgramMissing('soffice'))('a conversion ends at its timeout', async () => {
  const converter = createLibreOfficeConverter({ timeoutMs: 1 });
  expect(await converter.convert(createDocx(''), 'docx', 'pdf')).toEqual({ problem: 'timeout' });
});
