import { screen } from '@testing-library/react';
import { expect, test } from 'vitest';
import { createPage, createRefusal, NOW } from '../../test/fakeApi';
import { renderPage } from '../../test/render';
import AreaDataPage from './AreaDataPage';

const AREA_DATA = {
  row_counts: { addresses: 10_898 },
  sources: [{ kind: 'addresses', max_file_mb: 1, last_imported_at: null }],
};
const RUNNING_IMPORT = {
  id: 'import-1',
  kind: 'addresses',
  file_name: 'adresses-05.csv',
  state: 'running',
  progress_pct: 40,
  created_at: NOW,
  changes: [],
  skipped: [],
  unreachable_meeting_points: [],
  error_message: null,
};
const COMPLETED_IMPORT = {
  ...RUNNING_IMPORT,
  state: 'completed',
  changes: [
    {
      dataset: 'addresses',
      added_count: 1200,
      changed_count: 3,
      removed_count: 0,
      unchanged_count: 9,
    },
  ],
  skipped: [
    { reason: 'outside_area', message: 'Outside the served area', row_count: 1, examples: ['Gap'] },
  ],
};
const UPLOAD_ROUTE = 'POST /operator/imports';
const IMPORT_ROUTE = 'GET /operator/imports/import-1';

function renderAreaData(api) {
  return renderPage(<AreaDataPage />, {
    api: {
      'GET /operator/area-data': AREA_DATA,
      'GET /operator/imports': createPage([]),
      [UPLOAD_ROUTE]: RUNNING_IMPORT,
      [IMPORT_ROUTE]: RUNNING_IMPORT,
      ...api,
    },
  });
}

async function importFile(user, content = 'numero') {
  await user.upload(
    await screen.findByLabelText('Addresses'),
    new File([content], 'adresses-05.csv'),
  );
  await user.click(await screen.findByRole('button', { name: 'Import' }));
}

test('a source that was never imported is marked as starter data', async () => {
  renderAreaData();

  expect(await screen.findByText('Starter data')).toBeTruthy();
});

test('the chosen file is sent with its kind', async () => {
  const { user, getRequests } = renderAreaData();

  await importFile(user);

  const [{ params, body }] = getRequests(UPLOAD_ROUTE);
  expect([params.kind, body.get('file').name]).toEqual(['addresses', 'adresses-05.csv']);
});

test('a running import shows its progress', async () => {
  const { user } = renderAreaData();

  await importFile(user);

  expect((await screen.findByRole('progressbar', { name: 'Importing' })).value).toBe(40);
});

test('a completed import shows its counts and skip reasons', async () => {
  const { user } = renderAreaData({ [IMPORT_ROUTE]: COMPLETED_IMPORT });

  await importFile(user);

  expect(await screen.findByRole('cell', { name: '1,200' })).toBeTruthy();
  expect(screen.getByText('Outside the served area')).toBeTruthy();
});

test('a failed import shows its cause', async () => {
  const failedImport = {
    ...RUNNING_IMPORT,
    state: 'failed',
    error_message: 'The file is truncated.',
  };
  const { user } = renderAreaData({ [IMPORT_ROUTE]: failedImport });

  await importFile(user);

  expect(await screen.findByText('The file is truncated.')).toBeTruthy();
});

test('a refused upload shows the reason', async () => {
  const refusal = createRefusal('import_running', 'Another import is running.');
  const { user } = renderAreaData({ [UPLOAD_ROUTE]: refusal });

  await importFile(user);

  expect(await screen.findByText('Another import is running.')).toBeTruthy();
});

test('a file above the limit is not sent', async () => {
  const { user, getRequests } = renderAreaData();

  await importFile(user, 'x'.repeat(1_000_001));

  expect(screen.getByText(/above the limit of 1 MB/)).toBeTruthy();
  expect(getRequests(UPLOAD_ROUTE)).toEqual([]);
});
