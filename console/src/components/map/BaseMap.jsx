import { MapIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useArea } from '../../hooks/useArea';
import { EmptyState, ErrorBoundary, QueryState } from '../common';
import MapCanvas from './MapCanvas';

/**
 * The served area, with `children` drawn on it. `className` must give it a height.
 *
 * `focus` is a list of `{ lat, lng }` or `[lng, lat]` that the camera fits whenever their bounds
 * change; the default is the communes. `onClick` receives `{ lat, lng }`.
 */
export default function BaseMap({ className, ...canvasProps }) {
  const { t } = useTranslation();
  const area = useArea();
  const skeleton = (
    <div
      role="progressbar"
      aria-label={t('loading')}
      className="absolute inset-0 bg-track motion-safe:animate-pulse"
    />
  );
  return (
    <div className={`relative overflow-hidden rounded-xl bg-card shadow-card ${className}`}>
      <ErrorBoundary fallback={<EmptyState icon={MapIcon} title={t('map.unavailable')} />}>
        <QueryState query={area} skeleton={skeleton}>
          {(data) => <MapCanvas area={data} {...canvasProps} />}
        </QueryState>
      </ErrorBoundary>
    </div>
  );
}
