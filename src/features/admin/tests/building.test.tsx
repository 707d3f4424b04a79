import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, server } from '../../../../dev/testing';
import type { Schemas } from '../../../shared/api';

async function renderAuditEntry(overrides: Partial<Schemas['AuditLogEntry']>) {
  server.admin.auditEntries.push({
    id: 1,
    action: 'memberApproved',
    actorName: 'Jiyoung Han',
    isCommandLine: false,
    subject: '',
    memberName: null,
    details: {},
    createdAt: '2027-01-05T00:00:00Z',
    ...overrides,
  });
  await renderApp({ role: 'manager', route: ['AuditLog'] });
}

test('a building with no units suggests the import', async () => {
  await renderApp({ role: 'manager', route: ['Admin'] });

  expect(
    await screen.findByText('Start with the unit register'),
  ).toBeOnTheScreen();
});

test('sharing passes the join code to the share sheet', async () => {
  const app = await renderApp({ role: 'manager', route: ['BuildingDetails'] });

  await pressButton('Share');

  expect(app.device.state.sharedTexts).toEqual([
    expect.stringContaining('GASAN234'),
  ]);
});

test('a replaced join code is shown', async () => {
  await renderApp({ role: 'manager', route: ['BuildingDetails'] });

  await pressButton('New code');
  await pressButton('Replace');

  expect(await screen.findByText('NEWCODE2')).toBeOnTheScreen();
});

test('the audit log names a deleted account as such', async () => {
  await renderAuditEntry({ action: 'memberApproved', memberName: null });

  expect(await screen.findByText('Approved Deleted user')).toBeOnTheScreen();
});

test('the audit log shows the old and the new area', async () => {
  await renderAuditEntry({
    action: 'unitUpdated',
    subject: '101',
    details: { previousArea: 45, area: 54 },
  });

  expect(await screen.findByText(/45 m² → 54 m²/)).toBeOnTheScreen();
});
