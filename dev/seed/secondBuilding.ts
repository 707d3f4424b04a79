import { approveMembership, createBuilding } from '../harness/people';
import type { SeedContext } from './context';

/** Adds a building with no content, which `owner4` also belongs to, so that the building picker appears. */
export async function seedSecondBuilding({
  building,
  people,
}: SeedContext): Promise<void> {
  const secondBuilding = await createBuilding(building.backend, {
    name: 'Seongsu Maker Tower',
    manager: { name: 'Hyunwoo Jang', email: 'new-manager@madang.example' },
  });
  const { memberships } = await people.owner4.api.post('/me/memberships', {
    body: { joinCode: secondBuilding.joinCode },
  });
  for (const { id } of memberships.filter(
    ({ status }) => status === 'pending',
  )) {
    await approveMembership(secondBuilding, id);
  }
}
