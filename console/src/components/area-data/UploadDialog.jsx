import { useTranslation } from 'react-i18next';
import { useImportUpload } from '../../hooks/useAreaImports';
import { Button, Dialog, DialogActions, Notice } from '../common';
import ProgressBar from './ProgressBar';

const BYTES_PER_MB = 1_000_000;

/** Confirms and sends `file`. `onUploaded` receives the import that the server started. */
export default function UploadDialog({ source, file, onUploaded, onClose }) {
  const { t } = useTranslation('areaData');
  const upload = useImportUpload(source.kind, file);
  const isTooLarge = file.size > source.max_file_mb * BYTES_PER_MB;
  const errorMessage = isTooLarge
    ? t('upload.tooLarge', { limit: source.max_file_mb })
    : upload.error?.message;

  function cancelUpload() {
    upload.abort();
    onClose();
  }

  return (
    <Dialog title={t(`kinds.${source.kind}.title`)} description={file.name} onClose={cancelUpload}>
      <p>{t(`kinds.${source.kind}.effect`)}</p>
      <p className="text-secondary">{t('upload.guarantee')}</p>
      {upload.isPending && (
        <ProgressBar label={t('upload.sending')} percent={Math.round(upload.progress * 100)} />
      )}
      {errorMessage && <Notice tone="danger">{errorMessage}</Notice>}
      <DialogActions>
        <Button variant="secondary" onClick={cancelUpload}>
          {t('common:actions.cancel')}
        </Button>
        <Button
          disabled={isTooLarge}
          isLoading={upload.isPending}
          onClick={() => upload.mutate(undefined, { onSuccess: onUploaded })}
        >
          {t('upload.start')}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
