import type { DocumentEngine, DocumentResult } from '../../ports/documentEngine';
import { openStream } from './compoundFile';

/** From the File Information Block in [MS-DOC] 2.5, which starts the WordDocument stream. */
export const FIB = {
  magic: 0xa5ec,
  flagsOffset: 10,
  encryptedFlag: 0x0100,
  tableStreamFlag: 0x0200,
  clxOffset: 418,
};

/** The FIB offsets of each part's character count and field table, in the order of the parts' text. */
const documentParts = {
  body: { lengthOffset: 76, fieldTableOffset: 282 },
  footnotes: { lengthOffset: 80, fieldTableOffset: 298 },
  headersAndFooters: { lengthOffset: 84, fieldTableOffset: 290 },
  comments: { lengthOffset: 92, fieldTableOffset: 306 },
  endnotes: { lengthOffset: 96, fieldTableOffset: 538 },
  textBoxes: { lengthOffset: 100, fieldTableOffset: 610 },
  headerTextBoxes: { lengthOffset: 104, fieldTableOffset: 626 },
};

const POSITION_BYTES = 4;
const FIELD_MARKER = {
  bytes: 2,
  kindMask: 0x1f,
  begin: 0x13,
  separator: 0x14,
  end: 0x15,
  typeOffset: 1,
};
const PIECE = { bytes: 8, locationOffset: 2, compressedFlag: 0x40000000 };
const CLX = { propertiesTag: 1, propertiesHeaderBytes: 3, piecesHeaderBytes: 5 };

// LibreOffice prints the saved value of these two field types as text. It loses text unless nested
// fields are only in the instruction of a QUOTE, or only in the value of an AUTOTEXTLIST.
const frozenTypes = { QUOTE: 35, AUTOTEXTLIST: 89 };
/** Field types from [MS-DOC] 2.9.90 that are not frozen. */
const unfrozenTypes = new Set(
  Object.values({
    // These follow the layout, or LibreOffice keeps their saved value.
    TOC: 13,
    NUMPAGES: 26,
    PAGE: 33,
    PAGEREF: 37,
    SECTIONPAGES: 66,
    FORMTEXT: 70,
    HYPERLINK: 88,
    // Word does not print a saved value for these.
    SET: 6,
    ASK: 38,
    EQ: 49,
    MACROBUTTON: 51,
    AUTONUMOUT: 52,
    AUTONUMLGL: 53,
    AUTONUM: 54,
    SYMBOL: 57,
    FORMCHECKBOX: 71,
    FORMDROPDOWN: 83,
    LISTNUM: 90,
    // These hold an object.
    LINK: 56,
    EMBED: 58,
    CONTROL: 87,
    HTMLCONTROL: 91,
    SHAPE: 95,
  }),
);

interface PlcEntry {
  /** The character position of this entry. */
  start: number;
  /** The character position of the next entry. */
  end: number;
  /** Shares its memory with the table stream. */
  data: Buffer;
}

interface Field {
  beginMarker: PlcEntry;
  hasSeparator: boolean;
  hasFieldInInstruction: boolean;
  hasFieldInValue: boolean;
}

/** A PLC is n + 1 character positions followed by n data elements. */
function parsePlc(plc: Buffer, dataBytes: number): PlcEntry[] {
  const entryCount = Math.floor(plc.length / (POSITION_BYTES + dataBytes));
  const elements = plc.subarray((entryCount + 1) * POSITION_BYTES);
  return Array.from({ length: entryCount }, (_, index) => ({
    start: plc.readInt32LE(index * POSITION_BYTES),
    end: plc.readInt32LE((index + 1) * POSITION_BYTES),
    data: elements.subarray(index * dataBytes, (index + 1) * dataBytes),
  }));
}

/** The piece table maps character positions to the WordDocument stream. It follows the Clx's properties. */
function parsePieces(clx: Buffer): PlcEntry[] {
  let offset = 0;
  while (clx.readUInt8(offset) === CLX.propertiesTag)
    offset += CLX.propertiesHeaderBytes + clx.readUInt16LE(offset + 1);
  return parsePlc(clx.subarray(offset + CLX.piecesHeaderBytes), PIECE.bytes);
}

/** Returns the one or two bytes of `wordStream` that hold the character at `position`. */
function getCharacter(wordStream: Buffer, pieces: PlcEntry[], position: number): Buffer {
  const piece = pieces.find(({ end }) => position < end)!;
  const location = piece.data.readUInt32LE(PIECE.locationOffset);
  const isCompressed = (location & PIECE.compressedFlag) !== 0;
  const pieceOffset = isCompressed ? (location - PIECE.compressedFlag) / 2 : location;
  const characterBytes = isCompressed ? 1 : 2;
  const offset = pieceOffset + (position - piece.start) * characterBytes;
  return wordStream.subarray(offset, offset + characterBytes);
}

/** Writes spaces between the field's begin marker at `start` and its next marker at `end`. */
function blankInstruction(
  wordStream: Buffer,
  pieces: PlcEntry[],
  start: number,
  end: number,
): void {
  if (getCharacter(wordStream, pieces, start).readUInt8() !== FIELD_MARKER.begin)
    throw new RangeError(`No field begins at character position ${start}`);
  for (let position = start + 1; position < end; position++)
    getCharacter(wordStream, pieces, position).fill(0).write(' ');
}

const hasUnfrozenType = ({ beginMarker }: Field): boolean =>
  unfrozenTypes.has(beginMarker.data.readUInt8(FIELD_MARKER.typeOffset));

/**
 * A field is a sequence: begin marker, instruction, separator, saved value, end marker. Fields nest.
 * One without a separator has no value to freeze.
 */
function listFieldsToFreeze(fieldTable: Buffer): Field[] {
  const fields: Field[] = [];
  const openFields: Field[] = [];
  for (const marker of parsePlc(fieldTable, FIELD_MARKER.bytes)) {
    const kind = marker.data.readUInt8() & FIELD_MARKER.kindMask;
    const innermostField = openFields.at(-1);
    if (kind === FIELD_MARKER.begin) {
      if (innermostField?.hasSeparator) innermostField.hasFieldInValue = true;
      else if (innermostField) innermostField.hasFieldInInstruction = true;
      openFields.push({
        beginMarker: marker,
        hasSeparator: false,
        hasFieldInInstruction: false,
        hasFieldInValue: false,
      });
    } else if (kind === FIELD_MARKER.separator && innermostField) {
      innermostField.hasSeparator = true;
      const isInUnfrozenInstruction = openFields.some(
        (field) => hasUnfrozenType(field) && !field.hasSeparator,
      );
      if (!hasUnfrozenType(innermostField) && !isInUnfrozenInstruction) fields.push(innermostField);
    } else if (kind === FIELD_MARKER.end) {
      openFields.pop();
    }
  }
  return fields;
}

/** Overwrites the type and the instruction of fields in place, so that no offset in `file` changes. */
function freezeFields(file: Buffer): DocumentResult<{ file: Buffer }> {
  const wordStream = openStream(file, 'WordDocument');
  const fib = wordStream.content;
  // Word 95 and earlier have another layout.
  if (fib.readUInt16LE() !== FIB.magic) return { file };
  const flags = fib.readUInt16LE(FIB.flagsOffset);
  const tableStream = openStream(file, flags & FIB.tableStreamFlag ? '1Table' : '0Table');

  /** The FIB holds each table's offset, followed by its length. */
  function getTable(fibOffset: number): Buffer {
    const offset = fib.readUInt32LE(fibOffset);
    return tableStream.content.subarray(offset, offset + fib.readUInt32LE(fibOffset + 4));
  }

  const pieces = parsePieces(getTable(FIB.clxOffset));
  let partStart = 0;
  for (const { lengthOffset, fieldTableOffset } of Object.values(documentParts)) {
    for (const field of listFieldsToFreeze(getTable(fieldTableOffset))) {
      const { start, end, data } = field.beginMarker;
      if (field.hasFieldInInstruction && field.hasFieldInValue) return { problem: 'legacy_fields' };
      data[FIELD_MARKER.typeOffset] = field.hasFieldInValue
        ? frozenTypes.AUTOTEXTLIST
        : frozenTypes.QUOTE;
      // LibreOffice drops the value if the instruction's first word has a dot, as in `=1.5*2`.
      blankInstruction(wordStream.content, pieces, partStart + start, partStart + end);
    }
    partStart += fib.readUInt32LE(lengthOffset);
  }
  wordStream.saveContent();
  tableStream.saveContent();
  return { file };
}

export const freezeDoc: DocumentEngine['freezeDoc'] = async (doc) => {
  try {
    return freezeFields(Buffer.from(doc));
  } catch {
    return { problem: 'damaged' };
  }
};
