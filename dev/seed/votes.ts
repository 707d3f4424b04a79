import type { Schemas } from '../../src/shared/api/types';
import type { CastKey } from './cast';
import { getInstant, type SeedContext } from './context';
import { drawPoster } from './pictures';

type Vote = Schemas['Vote'];

const VOTE_PATH = '/buildings/{buildingId}/votes/{id}';
const [FOR, AGAINST, ABSTAIN] = [0, 1, 2];

function buildOptions(...labels: string[]) {
  return labels.map(label => ({ label }));
}

function getOptionId(vote: Vote, optionIndex: number): string {
  const option = vote.options[optionIndex];
  if (!option) {
    throw new Error(`Vote ${vote.id} has no option at index ${optionIndex}`);
  }
  return option.id;
}

/** Creates an open vote and casts `choices`, which are option indexes. */
async function createVote(
  { buildingId, people }: SeedContext,
  request: Pick<Schemas['VoteRequest'], 'title'> &
    Partial<Schemas['VoteRequest']>,
  choices: Partial<Record<CastKey, number>> = {},
): Promise<Vote> {
  const vote = await people.manager.api.post('/buildings/{buildingId}/votes', {
    path: { buildingId },
    body: { status: 'open', deadline: getInstant(14, '18:00'), ...request },
  });
  for (const [key, optionIndex] of Object.entries(choices)) {
    await people[key as CastKey].api.post(`${VOTE_PATH}/ballots`, {
      path: { buildingId, id: vote.id },
      body: { optionId: getOptionId(vote, optionIndex) },
    });
  }
  return vote;
}

/** Records a paper ballot for the first `count` owners with no account; most are For. */
async function recordPaperBallots(
  { buildingId, people }: SeedContext,
  vote: Vote,
  count: number,
): Promise<void> {
  const { api } = people.manager;
  const path = { buildingId, id: vote.id };
  const file = await drawPoster('file-check', 215);
  const { items } = await api.get(`${VOTE_PATH}/voters`, {
    path,
    query: { limit: 100 },
  });
  const voters = items.filter(voter => !voter.hasAccount).slice(0, count);
  for (const [index, { ownerId }] of voters.entries()) {
    const image = await api.upload('/buildings/{buildingId}/images', {
      path: { buildingId },
      file,
    });
    await api.post(`${VOTE_PATH}/recorded-ballots`, {
      path,
      body: {
        ownerId,
        optionId: getOptionId(vote, index % 8 === 3 ? AGAINST : FOR),
        proxyName: index === 1 ? '박세라' : null,
        imageId: image.id,
      },
    });
  }
}

/** Backdates a week-long vote to have ended `dayCount` days ago, then closes it. */
async function closeInPast(
  { buildingId, people, runSql }: SeedContext,
  { id }: Vote,
  dayCount: number,
): Promise<void> {
  await runSql(
    'UPDATE votes SET created_at = $2, opened_at = $2, deadline = $3 WHERE id = $1',
    [id, getInstant(-dayCount - 7, '10:00'), getInstant(-dayCount, '18:00')],
  );
  await runSql('ALTER TABLE ballots DISABLE TRIGGER ballots_are_final');
  await runSql('UPDATE ballots SET cast_at = $2 WHERE vote_id = $1', [
    id,
    getInstant(-dayCount - 3, '14:20'),
  ]);
  await runSql('ALTER TABLE ballots ENABLE TRIGGER ballots_are_final');
  await people.manager.api.post(`${VOTE_PATH}/close`, {
    path: { buildingId, id },
  });
}

async function seedClosedVotes(context: SeedContext): Promise<void> {
  const chargers = await createVote(
    context,
    {
      kind: 'resolution',
      rule: 'commonAreaChange',
      title: 'Convert 12 parking spaces on B1 to EV charging bays',
      description:
        'The ₩38,000,000 cost would come from the long-term repair reserve, less a city subsidy of up to half.',
    },
    { owner: FOR, owner2: FOR, owner3: AGAINST, owner4: FOR, owner5: ABSTAIN },
  );
  await recordPaperBallots(context, chargers, 36);
  const cooling = await createVote(
    context,
    {
      title: 'Run central cooling until 9 PM in summer',
      description:
        'Cooling stops at 7 PM today. Two more hours would add about ₩210 per m² to July and August fees.',
      options: buildOptions('Extend to 9 PM', 'Keep 7 PM'),
      thresholdPct: 60,
    },
    { owner: 0, owner2: 0, owner3: 0, owner4: 0, owner5: 1 },
  );
  await closeInPast(context, chargers, 40);
  await closeInPast(context, cooling, 9);
}

export async function seedVotes(context: SeedContext): Promise<void> {
  await seedClosedVotes(context);
  await createVote(
    context,
    {
      title: 'What should the rooftop become?',
      description:
        'Waterproofing ends this month, and the budget covers one of these.',
      options: buildOptions(
        'Garden with seating',
        'Solar panels',
        'Walking track',
      ),
      deadline: getInstant(3, '18:00'),
      thresholdPct: 40,
      showLiveTally: true,
    },
    { owner2: 0, owner3: 1, owner4: 0 },
  );
  const bylaws = await createVote(
    context,
    {
      kind: 'resolution',
      rule: 'bylaws',
      title: 'Amend the bylaws: two free parking spaces per 100 m²',
      description:
        'Article 21 would allocate free spaces by exclusive area instead of one per unit. Further spaces would cost ₩70,000 a month.',
      deadline: getInstant(12, '18:00'),
    },
    { owner2: FOR, owner5: AGAINST },
  );
  await recordPaperBallots(context, bylaws, 9);
  await createVote(context, {
    status: 'draft',
    title: 'Choose next year’s cleaning contractor',
    description: 'Both quotes are available at the management office.',
    options: buildOptions('Renew with Clean Korea', 'Switch to Hanbit FM'),
    deadline: getInstant(21, '18:00'),
  });
}
