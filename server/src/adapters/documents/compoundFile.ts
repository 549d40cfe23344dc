// Reads the container of a .doc, as specified in [MS-CFB]. The `cfb` package is unsafe for uploads:
// it follows a cyclic sector chain until the process runs out of memory.

const INDEX_BYTES = 4;
const MINI_SECTOR_BYTES = 64;
const MINI_STREAM_CUTOFF_BYTES = 4096;
const ENTRY_BYTES = 128;
const headerOffsets = {
  sectorShift: 30,
  directoryStart: 48,
  miniFatStart: 60,
  difatStart: 68,
  difat: 76,
  end: 512,
};
const entryOffsets = {
  leftSibling: 68,
  rightSibling: 72,
  child: 76,
  streamStart: 116,
  streamBytes: 120,
};

export interface CompoundStream {
  content: Buffer;
  /** Copies `content` back into the stream's sectors in the file. */
  saveContent(): void;
}

/** The chunks share their memory with `buffer`. */
const splitBuffer = (buffer: Buffer, chunkBytes: number): Buffer[] =>
  Array.from({ length: Math.ceil(buffer.length / chunkBytes) }, (_, index) =>
    buffer.subarray(index * chunkBytes, (index + 1) * chunkBytes),
  );

/** `table` holds the index of each sector's successor. A negative index ends the chain. */
function listChain(sectors: Buffer[], table: Buffer, firstIndex: number): Buffer[] {
  const chain = new Set<Buffer>();
  for (let index = firstIndex; index >= 0; index = table.readInt32LE(index * INDEX_BYTES)) {
    const sector = sectors[index];
    if (!sector || chain.has(sector))
      throw new RangeError(`Sector ${index} is missing or repeated`);
    chain.add(sector);
  }
  return [...chain];
}

/** The DIFAT lists the FAT's sectors. It starts in the header, and each further sector ends with its successor. */
function readFat(file: Buffer, sectors: Buffer[]): Buffer {
  const successors = Buffer.concat(sectors.map((sector) => sector.subarray(-INDEX_BYTES)));
  const difatSectors = listChain(sectors, successors, file.readInt32LE(headerOffsets.difatStart));
  const difat = Buffer.concat([
    file.subarray(headerOffsets.difat, headerOffsets.end),
    ...difatSectors.map((sector) => sector.subarray(0, -INDEX_BYTES)),
  ]);
  const fatSectorCount = Math.ceil((sectors.length * INDEX_BYTES) / sectors[0]!.length);
  const fatIndexes = splitBuffer(difat.subarray(0, fatSectorCount * INDEX_BYTES), INDEX_BYTES);
  return Buffer.concat(fatIndexes.flatMap((index) => sectors[index.readInt32LE()] ?? []));
}

/** Searches only the root storage, since an embedded document has streams of the same names. */
function findRootEntry(entries: Buffer[], name: string): Buffer | undefined {
  const indexes = new Set([entries[0]!.readInt32LE(entryOffsets.child)]);
  for (const index of indexes) {
    const entry = entries[index];
    if (!entry) continue;
    // Stream names are case-insensitive.
    if (entry.toString('utf16le').toUpperCase().startsWith(`${name.toUpperCase()}\0`)) return entry;
    indexes.add(entry.readInt32LE(entryOffsets.leftSibling));
    indexes.add(entry.readInt32LE(entryOffsets.rightSibling));
  }
  return undefined;
}

/** Throws if `file` is damaged. */
export function findStream(file: Buffer, name: string): CompoundStream | undefined {
  const sectorShift = file.readUInt16LE(headerOffsets.sectorShift);
  if (sectorShift !== 9 && sectorShift !== 12)
    throw new RangeError(`Invalid sector shift ${sectorShift}`);
  const sectors = splitBuffer(file, 2 ** sectorShift).slice(1);
  const fat = readFat(file, sectors);
  const readSystemStream = (headerOffset: number) =>
    Buffer.concat(listChain(sectors, fat, file.readInt32LE(headerOffset)));
  const entries = splitBuffer(readSystemStream(headerOffsets.directoryStart), ENTRY_BYTES);

  /** Small streams are stored in mini sectors, which subdivide the root entry's stream. */
  function listMiniChain(firstIndex: number): Buffer[] {
    const rootSectors = listChain(sectors, fat, entries[0]!.readInt32LE(entryOffsets.streamStart));
    const miniSectors = rootSectors.flatMap((sector) => splitBuffer(sector, MINI_SECTOR_BYTES));
    return listChain(miniSectors, readSystemStream(headerOffsets.miniFatStart), firstIndex);
  }

  const entry = findRootEntry(entries, name);
  if (!entry) return undefined;
  const firstIndex = entry.readInt32LE(entryOffsets.streamStart);
  const chain =
    entry.readUInt32LE(entryOffsets.streamBytes) < MINI_STREAM_CUTOFF_BYTES
      ? listMiniChain(firstIndex)
      : listChain(sectors, fat, firstIndex);
  const content = Buffer.concat(chain);
  return {
    content,
    saveContent() {
      let offset = 0;
      for (const sector of chain) offset += content.copy(sector, 0, offset);
    },
  };
}

export function openStream(file: Buffer, name: string): CompoundStream {
  const stream = findStream(file, name);
  if (!stream) throw new RangeError(`The root storage has no stream named ${name}`);
  return stream;
}
