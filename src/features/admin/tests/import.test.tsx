import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, server } from '../../../../dev/testing';
import type { Schemas } from '../../../shared/api';

const FILE = {
  uri: 'data:text/csv,unit',
  name: 'register.csv',
  mimeType: 'text/csv',
  sizeBytes: 4,
};

const AREA_CHANGE: Partial<Schemas['UnitImport']> = {
  changedUnitCount: 1,
  changes: [
    {
      wing: null,
      number: '101',
      before: { floor: 1, exclusiveArea: 45, ownerships: [] },
      after: { floor: 1, exclusiveArea: 54, ownerships: [] },
    },
  ],
};

async function previewFile(report: Partial<Schemas['UnitImport']>) {
  Object.assign(server.admin.importReport, report);
  await renderApp({
    role: 'manager',
    route: ['UnitImport'],
    device: { documentPickerResult: { status: 'picked', file: FILE } },
  });
  await pressButton('Choose file');
}

function listUploadQueries() {
  return server.router
    .getRequests('post', '/buildings/{buildingId}/unit-imports')
    .map(request => request.query);
}

test('the preview shows old and new values from a dry run', async () => {
  await previewFile(AREA_CHANGE);

  expect(await screen.findByText('1F · 45 m² → 1F · 54 m²')).toBeOnTheScreen();
  expect(listUploadQueries()).toEqual([{ dryRun: 'true' }]);
});

test('confirming the preview applies the file', async () => {
  await previewFile(AREA_CHANGE);

  await pressButton('Import');

  await screen.findByText('Register imported');
  expect(listUploadQueries()[1]).toEqual({ dryRun: 'false' });
});

test('a file with an error shows its row and cannot be imported', async () => {
  await previewFile({ errors: [{ row: 7, message: 'The floor is empty.' }] });

  expect(await screen.findByText('Row 7')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
});

test('a file that changes nothing says so', async () => {
  await previewFile({ unchangedUnitCount: 3 });

  expect(
    await screen.findByText('The register already matches this file.'),
  ).toBeOnTheScreen();
});
