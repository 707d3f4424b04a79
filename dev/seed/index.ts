import type { Backend } from '../harness/backend';
import { runSql } from '../harness/database';
import {
  addMember,
  createBuilding,
  signUp,
  type Building,
  type Person,
} from '../harness/people';
import { seedAdmin } from './admin';
import { seedAssistant } from './assistant';
import { seedCalendar } from './calendar';
import { BUILDING_NAME, CAST, type CastKey } from './cast';
import { seedCommunity } from './community';
import type { SeedContext } from './context';
import { seedMessages } from './messages';
import { seedNotices } from './notices';
import { seedSecondBuilding } from './secondBuilding';
import { seedVotes } from './votes';

/** In dependency order: the register precedes votes, and content precedes the assistant. */
const SEED_STEPS = [
  seedAdmin,
  seedCommunity,
  seedNotices,
  seedVotes,
  seedCalendar,
  seedMessages,
  seedAssistant,
  seedSecondBuilding,
];

async function createPeople(
  building: Building,
): Promise<Record<CastKey, Person>> {
  const people: Record<string, Person> = { manager: building.manager };
  for (const [key, details] of Object.entries(CAST)) {
    people[key] ??= await (key.startsWith('applicant') ? signUp : addMember)(
      building,
      details,
    );
  }
  return people;
}

/** Fills an empty database with one believable building and one that is new. */
export async function seedBuilding(backend: Backend): Promise<void> {
  const building = await createBuilding(backend, {
    name: BUILDING_NAME,
    manager: CAST.manager,
  });
  const context: SeedContext = {
    building,
    buildingId: building.buildingId,
    people: await createPeople(building),
    runSql: (statement, parameters) =>
      runSql(backend.databaseUrl, statement, parameters),
  };
  for (const seedStep of SEED_STEPS) {
    await seedStep(context).catch((error: unknown) => {
      throw new Error(
        `${seedStep.name} failed: ${String(error)} ${JSON.stringify(error)}`,
        { cause: error },
      );
    });
  }
  // The seeded history is in the past, so its pushes must not arrive at the first sign-in or by email.
  await context.runSql('DELETE FROM pending_pushes');
}
