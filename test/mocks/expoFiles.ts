// Stands for expo-file-system, expo-sharing and expo-document-picker, which share the cache.
export const Paths = { cache: 'file:///cache' };

/** Text by file URI. */
export const files = new Map();
beforeEach(() => files.clear());

function listFileUris(directoryUri) {
  return [...files.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`));
}

export class Directory {
  constructor(...segments) {
    this.uri = segments.join('/');
  }

  get exists() {
    return listFileUris(this.uri).length > 0;
  }

  delete() {
    if (!this.exists) throw new Error(`Directory ${this.uri} does not exist`);
    listFileUris(this.uri).forEach((uri) => files.delete(uri));
  }
}

export class File {
  constructor(...segments) {
    this.uri = segments.join('/');
  }

  get size() {
    return new TextEncoder().encode(files.get(this.uri)).length;
  }

  create() {
    if (files.has(this.uri)) throw new Error(`File ${this.uri} already exists`);
    files.set(this.uri, '');
  }

  write(text) {
    files.set(this.uri, text);
  }

  async text() {
    return files.get(this.uri);
  }
}

export const shareAsync = jest.fn(async () => undefined);

export const getDocumentAsync = jest.fn(async () => ({ canceled: true, assets: null }));

/** Makes the user choose this file in the next picker, or cancel if the picker disables it. */
export function chooseDocument({ name, mimeType, text }) {
  getDocumentAsync.mockImplementationOnce(async ({ type }) => {
    if (type !== '*/*' && type !== mimeType) return { canceled: true, assets: null };
    const uri = `${Paths.cache}/DocumentPicker/${crypto.randomUUID()}.json`;
    files.set(uri, text);
    return { canceled: false, assets: [{ name, mimeType, uri }] };
  });
}
