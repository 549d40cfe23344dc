/** File URIs by the URI of their directory. */
const directories = new Map();

class Directory {
  constructor(...segments) {
    this.uri = segments.join('/');
  }
  get exists() {
    return directories.has(this.uri);
  }
  create = () => directories.set(this.uri, []);
  list = () => directories.get(this.uri).map((uri) => ({ uri }));
  delete = () => directories.delete(this.uri);
}

class File {
  constructor(...segments) {
    this.uri = segments.join('/');
  }
  copy = ({ uri }) => directories.get(uri).push(`${uri}/${this.uri.split('/').at(-1)}`);
  create() {}
  write() {}
}

jest.mock('expo-file-system', () => ({
  Directory,
  File,
  Paths: { document: 'file:///documents', cache: 'file:///cache' },
}));
jest.mock('expo-file-system/legacy', () => ({
  createUploadTask: jest.fn(),
  FileSystemSessionType: {},
  FileSystemUploadType: {},
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
