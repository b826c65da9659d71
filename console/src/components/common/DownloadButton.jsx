import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import { toast } from 'react-hot-toast/headless';
import { useTranslation } from 'react-i18next';
import { downloadFile } from '../../services/downloads';
import Button from './Button';

/** The label defaults to "Export CSV". */
export default function DownloadButton({ url, fileName, params, children, ...buttonProps }) {
  const { t } = useTranslation();
  const download = useMutation({
    mutationFn: () => downloadFile(url, fileName, params),
    onError: (error) => toast.error(error.message),
  });
  return (
    <Button
      variant="secondary"
      icon={Download}
      isLoading={download.isPending}
      onClick={() => download.mutate()}
      {...buttonProps}
    >
      {children ?? t('actions.export')}
    </Button>
  );
}
