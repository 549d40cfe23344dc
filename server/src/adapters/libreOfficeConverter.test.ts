import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { describe, expect, onTestFinished, test } from 'vitest';
import { drawScenePhoto } from '../../../dev/actions/photos';
import { createDocx, createRelationship } from '../../../test/support/documents';
import { isProgramMissing } from '../../../test/support/programs';
import { createLibreOfficeConverter } from './libreOfficeConverter';

const DRAWING_SCHEMAS = 'http://schemas.openxmlformats.org/drawingml/2006';
const linkedImage = `<w:p><w:r><w:drawing xmlns:wp="${DRAWING_SCHEMAS}/wordprocessingDrawing" xmlns:a="${DRAWING_SCHEMAS}/main" xmlns:pic="${DRAWING_SCHEMAS}/picture">
  <wp:inline><wp:extent cx="2000000" cy="1500000"/><wp:docPr id="1" name="image"/><a:graphic><a:graphicData uri="${DRAWING_SCHEMAS}/picture">
  <pic:pic><pic:blipFill><a:blip r:link="image"/></pic:blipFill><pic:spPr/></pic:pic>
  </a:graphicData></a:graphic></wp:inline></w:drawing></w:r></w:p>`;

async function convertLinkedImage(url, format) {
  const docx = createDocx(linkedImage, {
    relationships: createRelationship('image', 'image', url, 'External'),
  });
  const converter = createLibreOfficeConverter();
  const input = format === 'doc' ? (await converter.convert(docx, 'docx', 'doc')).file : docx;
  return (await converter.convert(input, format, 'pdf')).file.toString('latin1');
}

describe.skipIf(isProgramMissing('soffice')).for(['docx', 'doc'])('converting a .%s', (format) => {
  test('requests no linked URL', async () => {
    const requestedUrls = [];
    const imageServer = createServer((request, response) => {
      requestedUrls.push(request.url);
      response.end();
    }).listen(0, '127.0.0.1');
    onTestFinished(() => imageServer.close());
    await once(imageServer, 'listening');
    await convertLinkedImage(`http://127.0.0.1:${imageServer.address().port}/image.jpg`, format);
    expect(requestedUrls).toEqual([]);
  });

  test('embeds no linked local file', async () => {
    const directory = await mkdtemp(path.join(tmpdir(), 'watchround-test-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const imagePath = path.join(directory, 'image.jpg');
    await writeFile(imagePath, await drawScenePhoto());
    expect(
      (await convertLinkedImage(pathToFileURL(imagePath).href, format)).includes('/DCTDecode'),
    ).toBe(false);
  });
});
