import type { DocumentProblem } from '@watchround/core/rules/contract';
import { DOMParser, onErrorStopParsing, XMLSerializer, type Element } from '@xmldom/xmldom';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import type { DocumentEngine, DocumentResult } from '../../ports/documentEngine';
import { freezeFields, hasNumberingFields, hasRecalculatedFields } from './wordFields';
import { hasLegalNumbering } from './wordNumbering';
import { findElements, removeElement } from './wordXml';

const MAX_UNPACKED_BYTES = 300 * 2 ** 20;
const MAX_XML_BYTES = 20 * 2 ** 20;
const TRACKED_CHANGE_ELEMENTS = ['ins', 'del', 'moveFrom', 'moveTo', 'cellIns', 'cellDel'];

const isXmlPart = (name: string): boolean => /\.(xml|rels)$/i.test(name);

function isWithinSizeLimits(docx: Uint8Array): boolean {
  let [unpackedBytes, xmlBytes] = [0, 0];
  unzipSync(docx, {
    filter({ name, originalSize }) {
      unpackedBytes += originalSize;
      if (isXmlPart(name)) xmlBytes += originalSize;
      return false;
    },
  });
  return unpackedBytes <= MAX_UNPACKED_BYTES && xmlBytes <= MAX_XML_BYTES;
}

function parseDocx(
  docx: Uint8Array,
): DocumentResult<{ files: Record<string, Uint8Array>; parts: { name: string; root: Element }[] }> {
  try {
    if (!isWithinSizeLimits(docx)) return { problem: 'too_large' };
    const files = unzipSync(docx);
    const parser = new DOMParser({
      onError: onErrorStopParsing,
      normalizeLineEndings: (source) => source,
    });
    const parts = Object.entries(files)
      .filter(([name]) => isXmlPart(name))
      .map(([name, bytes]) => ({
        name,
        root: parser.parseFromString(strFromU8(bytes), 'text/xml').documentElement!,
      }));
    return { files, parts };
  } catch {
    return { problem: 'damaged' };
  }
}

function findContentProblem(roots: Element[], isFromDoc: boolean): DocumentProblem | null {
  const hasElement = (name: string) => roots.some((root) => findElements(root, name).length > 0);
  if (TRACKED_CHANGE_ELEMENTS.some(hasElement)) return 'tracked_changes';
  if (hasElement('altChunk') || hasElement('subDoc')) return 'embedded_text';
  if (hasLegalNumbering(roots, isFromDoc) || roots.some(hasNumberingFields))
    return 'legal_numbering';
  if (isFromDoc && roots.some(hasRecalculatedFields)) return 'legacy_fields';
  return null;
}

/** Removes links to images, templates and objects outside the file. Hyperlinks are never fetched. */
function removeExternalLinks(root: Element): void {
  findElements(root, 'Relationship')
    .filter(
      (link) =>
        link.getAttribute('TargetMode') === 'External' &&
        !link.getAttribute('Type')?.endsWith('/hyperlink'),
    )
    .forEach(removeElement);
}

export const freezeDocx: DocumentEngine['freezeDocx'] = async ({ docx, isFromDoc }) => {
  const parsed = parseDocx(docx);
  if ('problem' in parsed) return parsed;
  const { files, parts } = parsed;
  const wordRoots = parts
    .map(({ root }) => root)
    .filter((root) => root.namespaceURI?.includes('wordprocessingml'));
  const problem = findContentProblem(wordRoots, isFromDoc);
  if (problem) return { problem };

  wordRoots.forEach(freezeFields);
  for (const { name, root } of parts) {
    removeExternalLinks(root);
    files[name] = strToU8(new XMLSerializer().serializeToString(root.ownerDocument!));
  }
  return { file: zipSync(files, { level: 0 }) };
};
