import { WifiOff } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useIsOffline';

export default function OfflineBanner() {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <p
      role="alert"
      className="sticky top-14 z-20 flex items-center gap-3 bg-deep px-6 py-2.5 font-medium text-white lg:top-0"
    >
      <WifiOff aria-hidden className="size-4 shrink-0" />
      {t('layout.offline')}
    </p>
  );
}
