import { ExternalLink, House, LandPlot, MapPin, Route, Upload } from 'lucide-react';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, formatNumber } from '../../utils/formatters';
import { Badge, Button, Card, IconBadge } from '../common';

const SOURCES = {
  communes: {
    icon: LandPlot,
    datasets: ['communes'],
    extensions: '.geojson,.json,.gz',
    url: 'https://geoservices.ign.fr/adminexpress',
  },
  addresses: {
    icon: House,
    datasets: ['addresses'],
    extensions: '.csv,.gz',
    url: 'https://adresse.data.gouv.fr',
  },
  osm: {
    icon: Route,
    datasets: ['roads', 'lifts', 'lodging'],
    extensions: '.pbf,.osm,.xml,.gz,.bz2',
    url: 'https://download.openstreetmap.fr',
  },
  'meeting-points': {
    icon: MapPin,
    datasets: ['meeting_points'],
    extensions: '.zip,.txt,.csv,.tsv',
    url: 'https://www.data.gouv.fr',
  },
};

export default function SourceCard({ source, rowCounts, onChooseFile }) {
  const { t } = useTranslation('areaData');
  const inputRef = useRef(null);
  const { kind, last_imported_at: importedAt } = source;
  const { icon, datasets, extensions, url } = SOURCES[kind];
  const title = t(`kinds.${kind}.title`);

  function handleChange({ target }) {
    if (target.files[0]) onChooseFile(target.files[0]);
    // Otherwise choosing the same file again would fire no event.
    target.value = '';
  }

  const counts = datasets.map((dataset) => {
    const count = rowCounts[dataset];
    return t(`counts.${dataset}`, { count, number: formatNumber(count) });
  });

  return (
    <Card>
      <div className="flex h-full flex-col gap-3">
        <div className="flex items-center gap-3">
          <IconBadge icon={icon} />
          <div className="min-w-0 grow">
            <div className="flex flex-wrap items-center justify-between gap-x-2">
              <h2 className="text-lg font-semibold">{title}</h2>
              <Badge tone={importedAt ? 'success' : 'warning'}>
                {importedAt ? t('importedOn', { date: formatDate(importedAt) }) : t('starterData')}
              </Badge>
            </div>
            <p className="font-medium">{counts.join(' · ')}</p>
          </div>
        </div>
        <p className="grow text-secondary">
          {t(`kinds.${kind}.file`)} {t('sizeLimit', { limit: source.max_file_mb })}
        </p>
        <div className="flex flex-wrap items-center justify-between gap-2">
          <a href={url} target="_blank" rel="noreferrer" className="link flex items-center gap-1.5">
            {new URL(url).host}
            <ExternalLink aria-hidden className="size-3.5" />
          </a>
          <Button variant="outline" icon={Upload} onClick={() => inputRef.current.click()}>
            {t('chooseFile')}
            <span className="sr-only">: {title}</span>
          </Button>
          <input
            ref={inputRef}
            hidden
            type="file"
            aria-label={title}
            accept={extensions}
            onChange={handleChange}
          />
        </div>
      </div>
    </Card>
  );
}
