import { api } from './apiClient';

/** With `responseType: 'arraybuffer'`, the JSON of a refusal also arrives as bytes. */
function decodeRefusal(data, headers, status) {
  const isRefusal = status >= 400 && headers.get('content-type') === 'application/json';
  return isRefusal ? JSON.parse(new TextDecoder().decode(data)) : data;
}

/** Resolves to the bytes of the file at `path`. */
export async function fetchDocument(path) {
  const config = { responseType: 'arraybuffer', transformResponse: decodeRefusal };
  return new Uint8Array(await api.get(path, config));
}
