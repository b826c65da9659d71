import { useTranslation } from 'react-i18next';
import { useTrackedImport } from '../../hooks/useAreaImports';
import { Button, Dialog, DialogActions, Notice } from '../common';
import ImportSummary from './ImportSummary';
import ProgressBar from './ProgressBar';

/** Shows the progress of an import, then its summary or the cause of its failure. */
export default function ImportDialog({ initialImport, onClose }) {
  const { t } = useTranslation('areaData');
  const areaImport = useTrackedImport(initialImport);
  const { kind, state, file_name, progress_pct, error_message } = areaImport;
  return (
    <Dialog title={t(`kinds.${kind}.title`)} description={file_name} onClose={onClose}>
      {state === 'running' && (
        <>
          <ProgressBar label={t('result.running')} percent={progress_pct} />
          <p className="text-secondary">{t('result.runningHint')}</p>
        </>
      )}
      {state === 'failed' && (
        <Notice tone="danger">
          <p className="font-semibold">{t('result.failed')}</p>
          <p>{error_message}</p>
        </Notice>
      )}
      {state === 'completed' && <ImportSummary areaImport={areaImport} />}
      <DialogActions>
        <Button variant="secondary" onClick={onClose}>
          {t('common:actions.close')}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
