import { fireEvent, screen } from '@testing-library/react-native';
import {
  createError,
  fillField,
  pressButton,
  renderApp,
  server,
} from '../../../../dev/testing';
import { addVote, VOTES_PATH } from './support';

function renderForm(voteId?: string) {
  return renderApp({ role: 'manager', route: ['VoteForm', { voteId }] });
}

async function pressText(text: string) {
  fireEvent.press(await screen.findByText(text));
}

async function fillAreaVote() {
  await fillField('Title', 'New lobby sign');
  await fillField('Option 1', 'Yes');
  await fillField('Option 2', 'No');
}

function getCreateRequests() {
  return server.router
    .getRequests('post', VOTES_PATH)
    .map(request => request.body);
}

test('a manager opens an area vote after confirming', async () => {
  await renderForm();
  await fillAreaVote();
  await fillField('Passing threshold', '66.7');

  await pressButton('Open vote');
  await pressButton('Open now');

  await screen.findByText('Close vote now');
  expect(getCreateRequests()).toMatchObject([
    {
      kind: 'area',
      status: 'open',
      thresholdPct: 66.7,
      showLiveTally: false,
      options: [{ label: 'Yes' }, { label: 'No' }],
    },
  ]);
});

test('an edited draft keeps its other fields', async () => {
  const draft = addVote({ status: 'draft', thresholdPct: 60 });
  await renderForm(draft.id);

  await fillField('Title', 'Final wording');
  await pressButton('Save draft');

  await screen.findByText('Draft saved');
  expect(draft).toMatchObject({
    title: 'Final wording',
    status: 'draft',
    thresholdPct: 60,
  });
});

test('a vote has at most ten options', async () => {
  await renderForm();

  for (let optionCount = 2; optionCount < 10; optionCount += 1) {
    await pressButton('Add option');
  }

  expect(screen.getByText('Option 10')).toBeOnTheScreen();
  expect(screen.queryByText('Add option')).toBeNull();
});

test.each([
  ['Option 2', 'Yes', 'Each option must be different.'],
  ['Passing threshold', '101', /Enter a number above 0 and up to 100/],
])(
  '%s set to %s is refused beside its field',
  async (label, value, expected) => {
    await renderForm();
    await fillAreaVote();
    await fillField(label, value);

    await pressButton('Save draft');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(getCreateRequests()).toEqual([]);
  },
);

test('a refused vote keeps its input', async () => {
  server.router.fail(
    'post',
    VOTES_PATH,
    createError(422, 'Too early.', { deadline: 'Too early.' }),
  );
  await renderForm();
  await fillAreaVote();

  await pressButton('Save draft');

  expect(await screen.findByText('Too early.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('New lobby sign')).toBeOnTheScreen();
});

test('choosing a matter shows its rule and article', async () => {
  await renderForm();

  await pressText('Legal resolution');
  await pressText('Choose the matter');
  await pressText('Setting or changing the bylaws');

  expect(
    await screen.findByText('Condominium Act, art. 29(1)'),
  ).toBeOnTheScreen();
});

test('the preview warns about a co-owned unit with no representative', async () => {
  const items = [
    { unitId: 'unit-1', unitLabel: '402', ownerNames: 'Shin, Bae', area: 85 },
  ];
  server.votes.preview.unrepresentedUnits = { count: 1, items };

  await renderForm();

  expect(
    await screen.findByText('1 co-owned unit has no representative'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Shin, Bae')).toBeOnTheScreen();
});

test('a resolution is saved with an excluded owner and the reason', async () => {
  server.router.handle('get', '/buildings/{buildingId}/owners', () => ({
    items: [
      {
        id: 'owner-1',
        name: 'Grace Yoon',
        membershipId: null,
        memberName: null,
        units: [],
      },
    ],
    nextCursor: null,
  }));
  await renderForm();
  await pressText('Legal resolution');
  await fillField('Title', 'Lease the roof');
  await pressText('Choose the matter');
  await pressText('Ordinary matter at a meeting');

  await fillField('Find an owner to exclude', 'Grace');
  await pressText('Grace Yoon');
  await fillField('Why Grace Yoon is excluded', 'Is the lessee');
  await pressButton('Save draft');

  await screen.findByText('Draft saved');
  expect(getCreateRequests()).toMatchObject([
    {
      rule: 'ordinary',
      exclusions: [{ ownerId: 'owner-1', reason: 'Is the lessee' }],
    },
  ]);
});
