import {
  DETAIL_STATES,
  LIST_STATES,
  type ScreenContext,
  type ScreenSpec,
} from './types';

async function findVoteId(
  { person, buildingId }: ScreenContext,
  titlePart: string,
): Promise<string> {
  const { items } = await person.api.get('/buildings/{buildingId}/votes', {
    path: { buildingId },
  });
  const vote = items.find(({ title }) => title.includes(titlePart));
  if (!vote) {
    throw new Error(`No seeded vote has "${titlePart}" in its title`);
  }
  return vote.id;
}

function buildRoute(
  name: 'VoteDetail' | 'VoteForm' | 'VoteElectorate',
  titlePart: string,
): ScreenSpec['route'] {
  return async context => [
    name,
    { voteId: await findVoteId(context, titlePart) },
  ];
}

function scrollTo(texts: {
  en: string;
  ko: string;
}): NonNullable<ScreenSpec['interact']> {
  return (phone, pickText) =>
    phone
      .getByText(pickText(texts))
      .evaluate(element => element.scrollIntoView());
}

const selectResolution: ScreenSpec['interact'] = async (phone, pickText) => {
  await phone
    .getByText(pickText({ en: 'Legal resolution', ko: '관리단 결의' }))
    .click();
};

export const votesScreens: ScreenSpec[] = [
  { name: 'list', user: 'owner', route: ['Votes'], states: LIST_STATES },
  {
    name: 'list-closed',
    user: 'manager',
    route: ['Votes'],
    interact: (phone, pickText) =>
      phone.getByText(pickText({ en: 'Closed', ko: '종료' })).click(),
  },
  {
    name: 'detail',
    user: 'owner',
    route: buildRoute('VoteDetail', 'rooftop'),
    states: DETAIL_STATES,
  },
  {
    name: 'ballot',
    user: 'owner',
    route: buildRoute('VoteDetail', 'rooftop'),
    interact: async (phone, pickText) => {
      await phone.getByRole('radio', 'Solar panels').click();
      await scrollTo({ en: 'Choose one', ko: '하나를 선택하세요' })(
        phone,
        pickText,
      );
    },
  },
  {
    name: 'confirmation',
    user: 'owner',
    route: buildRoute('VoteDetail', 'rooftop'),
    interact: async (phone, pickText) => {
      await phone.getByRole('radio', 'Solar panels').click();
      await phone.pressButton(pickText({ en: 'Cast ballot', ko: '투표하기' }));
    },
  },
  {
    name: 'voted',
    user: 'owner2',
    route: buildRoute('VoteDetail', 'bylaws'),
    interact: scrollTo({ en: 'Your ballot', ko: '나의 투표' }),
  },
  {
    name: 'not-owner',
    user: 'tenant',
    route: buildRoute('VoteDetail', 'bylaws'),
  },
  {
    name: 'area-result',
    user: 'owner',
    route: buildRoute('VoteDetail', 'cooling'),
  },
  {
    name: 'resolution-result',
    user: 'manager',
    route: buildRoute('VoteDetail', 'EV charging'),
  },
  {
    name: 'manage',
    user: 'manager',
    route: buildRoute('VoteDetail', 'bylaws'),
    interact: scrollTo({ en: 'Manage', ko: '관리' }),
  },
  {
    name: 'draft',
    user: 'manager',
    route: buildRoute('VoteDetail', 'cleaning'),
  },
  { name: 'form', user: 'manager', route: buildRoute('VoteForm', 'cleaning') },
  {
    name: 'resolution-form',
    user: 'manager',
    route: ['VoteForm', {}],
    interact: selectResolution,
  },
  {
    name: 'resolution-preview',
    user: 'manager',
    route: ['VoteForm', {}],
    interact: async (phone, pickText) => {
      await selectResolution(phone, pickText);
      await phone.page
        .getByPlaceholder(
          pickText({
            en: 'Find an owner to exclude',
            ko: '제외할 소유자 검색',
          }),
        )
        .fill('Grace');
      await phone.getByText('Grace Yoon').click();
      await scrollTo({ en: 'Excluded owners', ko: '제외할 소유자' })(
        phone,
        pickText,
      );
    },
  },
  {
    name: 'participation',
    user: 'manager',
    route: buildRoute('VoteElectorate', 'bylaws'),
    states: DETAIL_STATES,
  },
  {
    name: 'participation-voted',
    user: 'manager',
    route: buildRoute('VoteElectorate', 'EV charging'),
    interact: (phone, pickText) =>
      phone
        .getByText(new RegExp(pickText({ en: '^Voted', ko: '^투표 완료' })))
        .click(),
  },
  {
    name: 'record-ballot',
    user: 'manager',
    route: buildRoute('VoteElectorate', 'bylaws'),
    interact: phone => phone.getByText('Minjun Kim').click(),
  },
];
