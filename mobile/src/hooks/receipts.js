import { useMutation } from '@tanstack/react-query';
import { fetchReceipt } from '../services/receiptsApi';
import { useAdapters } from './adapters';

/** `mutate({ path, name })` downloads a receipt and offers it in the share sheet. */
export function useOpenReceipt() {
  const { sharing } = useAdapters();
  return useMutation({
    mutationFn: async ({ path, name }) =>
      sharing.shareFile({
        name: `reinette-${name}.pdf`,
        content: await fetchReceipt(path),
        mimeType: 'application/pdf',
      }),
  });
}
