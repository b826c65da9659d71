import { useMutation } from '@tanstack/react-query';
import { fetchDocument } from '../services/documentsApi';
import { useAdapters } from './adapters';

/** `mutate({ path, fileName, mimeType })` downloads a file and offers it in the share sheet. */
export function useShareDocument() {
  const { sharing } = useAdapters();
  return useMutation({
    mutationFn: async ({ path, fileName, mimeType }) =>
      sharing.shareFile({ name: fileName, content: await fetchDocument(path), mimeType }),
  });
}

export function describeRideReceipt(ride) {
  return {
    path: `/rides/${ride.id}/receipt`,
    fileName: `reinette-${ride.reference}.pdf`,
    mimeType: 'application/pdf',
  };
}
