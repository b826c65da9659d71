import { apiClient } from './apiClient';

// The timeout covers the whole transfer, and an export can hold several seasons.
const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;

/** A plain link cannot send the bearer token, so the file goes through a blob. */
export async function downloadFile(url, fileName, params) {
  const config = { params, responseType: 'blob', timeout: DOWNLOAD_TIMEOUT_MS };
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await apiClient.get(url, config));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
