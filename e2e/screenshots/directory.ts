import {
  DETAIL_STATES,
  LIST_STATES,
  type ScreenContext,
  type ScreenSpec,
} from './types';

async function findCompanyId(
  { person, buildingId }: ScreenContext,
  search: string,
): Promise<string> {
  const { items } = await person.api.get('/buildings/{buildingId}/companies', {
    path: { buildingId },
    query: { search },
  });
  return items[0]!.id;
}

export const directoryScreens: ScreenSpec[] = [
  {
    name: 'companies',
    user: 'tenant',
    route: ['Directory'],
    states: LIST_STATES,
  },
  {
    name: 'floor-filter',
    user: 'tenant',
    route: ['Directory'],
    interact: (phone, pickText) =>
      phone.pressButton(pickText({ en: 'Floor', ko: '층' })),
  },
  {
    name: 'own-company',
    user: 'tenant',
    route: async context => [
      'CompanyDetail',
      { companyId: await findCompanyId(context, 'Bluewave') },
    ],
    states: DETAIL_STATES,
  },
  {
    name: 'company-as-manager',
    user: 'manager',
    route: async context => [
      'CompanyDetail',
      { companyId: await findCompanyId(context, '온새미로') },
    ],
  },
  {
    name: 'move-out',
    user: 'manager',
    route: async context => [
      'CompanyDetail',
      { companyId: await findCompanyId(context, 'Northstar') },
    ],
    interact: (phone, pickText) =>
      phone.pressButton(pickText({ en: 'Move company out', ko: '퇴거 처리' })),
  },
  {
    name: 'edit-profile',
    user: 'tenant',
    route: async context => [
      'CompanyForm',
      { companyId: await findCompanyId(context, 'Bluewave') },
    ],
  },
  {
    name: 'members',
    user: 'tenant',
    route: ['Members'],
    states: DETAIL_STATES,
  },
  {
    name: 'member-company',
    user: 'manager',
    route: ['Members'],
    interact: async (phone, pickText) => {
      await phone.pressButton(
        pickText({ en: 'Actions for Daniel Choi', ko: 'Daniel Choi님 메뉴' }),
      );
      await phone.pressButton(
        pickText({ en: 'Change company', ko: '소속 변경' }),
      );
    },
  },
];
