import type { Element } from '@xmldom/xmldom';
import { findElements, getAttribute, getValue } from './wordXml';

/** Maps each list id to its level definitions, by level index. */
function readLists(numbering: Element): Map<string, Element[]> {
  const definitions = findElements(numbering, 'abstractNum');
  return new Map(
    findElements(numbering, 'num').map((list) => {
      const definitionId = getValue(list, 'abstractNumId');
      const baseDefinitions = definitions.filter(
        (definition) => getAttribute(definition, 'abstractNumId') === definitionId,
      );
      const levels: Element[] = [];
      for (const level of [...baseDefinitions, list].flatMap((source) =>
        findElements(source, 'lvl'),
      ))
        levels[Number(getAttribute(level, 'ilvl'))] = level;
      return [getAttribute(list, 'numId'), levels];
    }),
  );
}

const isDecimalLevel = (level: Element | undefined): boolean =>
  !level || ['decimal', 'decimalZero', 'none'].includes(getValue(level, 'numFmt') ?? 'decimal');

const isLegalLevel = (level: Element): boolean =>
  ['', '1', 'true', 'on'].includes(getValue(level, 'isLgl') ?? 'off');

/**
 * Word prints a `w:isLgl` level as "11.1" under "XI", where LibreOffice prints "XI.1". Converting a
 * .doc drops that flag, so with `isFromDoc` every decimal level is assumed to have it.
 */
export function hasLegalNumbering(roots: Element[], isFromDoc: boolean): boolean {
  const numbering = roots.find((root) => root.localName === 'numbering');
  if (!numbering) return false;
  const lists = readLists(numbering);
  return roots
    .flatMap((root) => findElements(root, 'numPr'))
    .some((reference) => {
      const levels = lists.get(getValue(reference, 'numId') ?? '') ?? [];
      const level = levels[Number(getValue(reference, 'ilvl') ?? 0)];
      if (!level || !(isFromDoc ? isDecimalLevel(level) : isLegalLevel(level))) return false;
      const placeholders = [...(getValue(level, 'lvlText') ?? '').matchAll(/%(\d)/g)];
      return placeholders.some(
        ([, levelNumber]) => !isDecimalLevel(levels[Number(levelNumber) - 1]),
      );
    });
}
