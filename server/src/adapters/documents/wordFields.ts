import type { Element } from '@xmldom/xmldom';
import { findElements, getAttribute, removeElement, unwrapElement } from './wordXml';

// Page numbers must follow the layout. The others have no saved value and render their instruction.
const LIVE_FIELD_PATTERN =
  /^\s*(PAGE|NUMPAGES|SECTIONPAGES|FORMCHECKBOX|FORMDROPDOWN|EQ|SYMBOL|MACROBUTTON)\b/i;
// LibreOffice does not recalculate these when it opens a .doc. `freezeDoc` leaves a blank instruction.
const STABLE_FIELD_PATTERN = /^\s*$|^\s*(HYPERLINK|TOC|PAGEREF|FORMTEXT)\b/i;
// These have no saved value, and LibreOffice counts them differently from Word.
const NUMBERING_FIELD_PATTERN = /^\s*(LISTNUM|AUTONUM)/i;

interface ComplexField {
  instruction: string;
  /** The field's markers and instruction, without its saved value. */
  codeElements: Element[];
  hasSeparator: boolean;
}

/** A complex field is a sequence: begin marker, instruction, separator, saved value, end marker. Fields nest. */
function listComplexFields(root: Element): ComplexField[] {
  const fields: ComplexField[] = [];
  const openFields: ComplexField[] = [];
  for (const element of findElements(root, '*')) {
    if (!['fldChar', 'instrText', 't'].includes(element.localName!)) continue;
    const markerType = getAttribute(element, 'fldCharType');
    if (markerType === 'begin') {
      const field = { instruction: '', codeElements: [], hasSeparator: false };
      fields.push(field);
      openFields.push(field);
    }
    const innermostField = openFields.at(-1);
    if (!innermostField) continue;
    for (const field of openFields)
      if (!field.hasSeparator || (field === innermostField && markerType))
        field.codeElements.push(element);
    if (element.localName === 'instrText') innermostField.instruction += element.textContent;
    if (markerType === 'separate') innermostField.hasSeparator = true;
    if (markerType === 'end') openFields.pop();
  }
  return fields;
}

const listInstructions = (root: Element): string[] => [
  ...listComplexFields(root).map(({ instruction }) => instruction),
  ...findElements(root, 'fldSimple').map((field) => getAttribute(field, 'instr')),
];

export const hasRecalculatedFields = (root: Element): boolean =>
  listInstructions(root).some(
    (instruction) =>
      !LIVE_FIELD_PATTERN.test(instruction) && !STABLE_FIELD_PATTERN.test(instruction),
  );

export const hasNumberingFields = (root: Element): boolean =>
  listInstructions(root).some((instruction) => NUMBERING_FIELD_PATTERN.test(instruction));

/** Reduces fields and content controls to their saved text, which LibreOffice would recalculate. */
export function freezeFields(root: Element): void {
  for (const { instruction, codeElements } of listComplexFields(root))
    if (!LIVE_FIELD_PATTERN.test(instruction)) codeElements.forEach(removeElement);
  for (const field of findElements(root, 'fldSimple'))
    if (!LIVE_FIELD_PATTERN.test(getAttribute(field, 'instr'))) unwrapElement(field);
  for (const name of ['sdtPr', 'sdtEndPr']) findElements(root, name).forEach(removeElement);
  for (const name of ['sdtContent', 'sdt']) findElements(root, name).forEach(unwrapElement);
}
