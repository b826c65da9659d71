import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ImportDialog from '../components/area-data/ImportDialog';
import ImportTable from '../components/area-data/ImportTable';
import SourceCard from '../components/area-data/SourceCard';
import UploadDialog from '../components/area-data/UploadDialog';
import { PageHeader, QueryState } from '../components/common';
import { useAreaData } from '../hooks/useAreaImports';

export default function AreaDataPage() {
  const { t } = useTranslation('areaData');
  const areaData = useAreaData();
  const [chosenFile, setChosenFile] = useState(null);
  const [openImport, setOpenImport] = useState(null);

  function showStartedImport(areaImport) {
    setChosenFile(null);
    setOpenImport(areaImport);
  }

  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')} />
      <QueryState query={areaData}>
        {({ sources, row_counts }) => (
          <div className="grid gap-4 xl:grid-cols-2">
            {sources.map((source) => (
              <SourceCard
                key={source.kind}
                source={source}
                rowCounts={row_counts}
                onChooseFile={(file) => setChosenFile({ source, file })}
              />
            ))}
          </div>
        )}
      </QueryState>
      <ImportTable onOpen={setOpenImport} />
      {chosenFile && (
        <UploadDialog
          {...chosenFile}
          onUploaded={showStartedImport}
          onClose={() => setChosenFile(null)}
        />
      )}
      {openImport && (
        <ImportDialog initialImport={openImport} onClose={() => setOpenImport(null)} />
      )}
    </>
  );
}
