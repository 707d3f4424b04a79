import { createRegisterFile } from '../../dev/fakes/registerFile';
import { CAST, type CastKey } from '../../dev/seed/cast';
import {
  DETAIL_STATES,
  LIST_STATES,
  type ScreenContext,
  type ScreenSpec,
} from './types';

async function findMembershipId(
  { person, buildingId }: ScreenContext,
  key: CastKey,
): Promise<string> {
  const { items } = await person.api.get(
    '/buildings/{buildingId}/memberships',
    { path: { buildingId }, query: { search: CAST[key].email } },
  );
  return items[0]!.id;
}

async function findUnit({ person, buildingId }: ScreenContext, search: string) {
  const { items } = await person.api.get('/buildings/{buildingId}/units', {
    path: { buildingId },
    query: { search },
  });
  return items[0]!;
}

function buildMemberRoute(key: CastKey): ScreenSpec['route'] {
  return async context => [
    'AdminMemberDetail',
    { membershipId: await findMembershipId(context, key) },
  ];
}

function buildImportScreen(name: string, rows: string[]): ScreenSpec {
  const file = createRegisterFile(['호실,층,전용면적,소유자,지분', ...rows]);
  return {
    name,
    user: 'manager',
    route: ['UnitImport'],
    device: { documentPickerResult: { status: 'picked', file } },
    interact: async (phone, pickText) => {
      await phone.pressButton(pickText({ en: 'Choose file', ko: '파일 선택' }));
      await phone.waitForText(file.name);
    },
  };
}

export const adminScreens: ScreenSpec[] = [
  { name: 'hub', user: 'manager', route: ['Admin'], states: LIST_STATES },
  {
    name: 'pending',
    user: 'manager',
    route: ['PendingMembers'],
    states: LIST_STATES,
  },
  {
    name: 'pending-selected',
    user: 'manager',
    route: ['PendingMembers'],
    interact: (phone, pickText) =>
      phone
        .getByRole('checkbox', pickText({ en: 'Select all', ko: '전체 선택' }))
        .click(),
  },
  { name: 'applicant', user: 'manager', route: buildMemberRoute('applicant2') },
  {
    name: 'company-picker',
    user: 'manager',
    route: buildMemberRoute('applicant2'),
    interact: phone =>
      phone.pressButton(new RegExp(CAST.applicant2.companyName)),
  },
  {
    name: 'members',
    user: 'manager',
    route: ['AdminMembers'],
    states: DETAIL_STATES,
  },
  {
    name: 'member',
    user: 'manager',
    route: buildMemberRoute('owner'),
    states: DETAIL_STATES,
  },
  {
    name: 'owner-link',
    user: 'manager',
    route: async context => [
      'OwnerLink',
      {
        membershipId: await findMembershipId(context, 'tenant'),
        name: '김영호',
      },
    ],
  },
  { name: 'units', user: 'manager', route: ['Units'], states: LIST_STATES },
  { name: 'unit-new', user: 'manager', route: ['UnitForm', {}] },
  {
    name: 'unit-edit',
    user: 'manager',
    route: async context => [
      'UnitForm',
      { unitId: (await findUnit(context, '402')).id },
    ],
    states: DETAIL_STATES,
  },
  {
    name: 'owner-picker',
    user: 'manager',
    route: ['UnitForm', {}],
    interact: (phone, pickText) =>
      phone.pressButton(pickText({ en: 'Add owner', ko: '소유자 추가' })),
  },
  { name: 'owners', user: 'manager', route: ['Owners'], states: LIST_STATES },
  {
    name: 'owner',
    user: 'manager',
    route: async context => [
      'OwnerForm',
      { ownerId: (await findUnit(context, '501')).ownerships[0]!.ownerId },
    ],
  },
  { name: 'import', user: 'manager', route: ['UnitImport'] },
  buildImportScreen('import-preview', [
    '901,9,132.48,류지아,1',
    '902,9,85.12,류지아,1',
    '1301,13,210.5,㈜한빛정밀,1',
  ]),
  buildImportScreen('import-errors', [
    '101,1,45.2,김민수,01월 02일',
    '102,옥탑,59.5,이서연,1',
    '제101호,1,54.2,박지훈,1',
  ]),
  {
    name: 'building',
    user: 'manager',
    route: ['BuildingDetails'],
    states: DETAIL_STATES,
  },
  {
    name: 'audit-log',
    user: 'manager',
    route: ['AuditLog'],
    states: LIST_STATES,
  },
  {
    name: 'own-units',
    user: 'owner',
    route: ['OwnUnits'],
    states: LIST_STATES,
  },
];
