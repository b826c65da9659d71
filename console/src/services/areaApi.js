import { apiClient } from './apiClient';

// Large files on a slow connection.
const UPLOAD_TIMEOUT_MS = 20 * 60_000;

/** Creates `item`, or replaces it if it has an id. */
function saveItem(collectionUrl, { id, ...fields }) {
  return id
    ? apiClient.put(`${collectionUrl}/${id}`, fields)
    : apiClient.post(collectionUrl, fields);
}

export const fetchArea = () => apiClient.get('/area');
export const fetchMeetingPoints = () => apiClient.get('/operator/meeting-points');
export const saveMeetingPoint = (item) => saveItem('/operator/meeting-points', item);

export const fetchDestinations = () => apiClient.get('/operator/destinations');
export const saveDestination = (item) => saveItem('/operator/destinations', item);

export const fetchAreaData = () => apiClient.get('/operator/area-data');
export const fetchImports = (params) => apiClient.get('/operator/imports', { params });
export const fetchImport = (id) => apiClient.get(`/operator/imports/${id}`);

/** `onProgress` receives the uploaded share, from 0 to 1. */
export function uploadImportFile({ kind, file, signal, onProgress }) {
  const body = new FormData();
  body.append('file', file);
  return apiClient.post('/operator/imports', body, {
    params: { kind },
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}
