import { api } from './apiClient';

/** Resolves to the bytes of the PDF at `path`. */
export async function fetchReceipt(path) {
  return new Uint8Array(await api.get(path, { responseType: 'arraybuffer' }));
}
