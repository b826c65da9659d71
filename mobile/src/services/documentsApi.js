import { api } from './apiClient';

/** Resolves to the bytes of the file at `path`. */
export async function fetchDocument(path) {
  return new Uint8Array(await api.get(path, { responseType: 'arraybuffer' }));
}
