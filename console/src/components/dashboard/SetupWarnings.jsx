import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../common';

const WARNING_PATHS = {
  no_vehicle: '/fleet',
  company_incomplete: '/payments',
  calendar_running_out: '/calendar',
};

export default function SetupWarnings({ warnings }) {
  const { t } = useTranslation('dashboard');
  return warnings.map((warning) => (
    <Notice
      key={warning}
      tone="warning"
      action={
        <Button variant="secondary" size="small" to={WARNING_PATHS[warning]}>
          {t(`warnings.${warning}.action`)}
        </Button>
      }
    >
      {t(`warnings.${warning}.message`)}
    </Notice>
  ));
}
