import type { Backend } from '../../../dev/harness/backend';
import {
  addMember,
  createBuilding,
  signIn,
  type Building,
  type Person,
} from '../../../dev/harness/people';
import { CAST, type CastKey } from '../../../dev/seed/cast';

/** Returns a lookup that signs each person in once, in the seeded building or in an empty one. */
export function createPersonLookup(backend: Backend) {
  const personByKey = new Map<string, Person>();
  let emptyBuilding: Building | undefined;

  async function joinEmptyBuilding(castKey: CastKey): Promise<Person> {
    emptyBuilding ??= await createBuilding(backend, {
      name: 'Pangyo Innovation Tower',
    });
    return castKey === 'manager'
      ? emptyBuilding.manager
      : addMember(emptyBuilding, { name: CAST[castKey].name });
  }

  return async function getPerson(
    castKey: CastKey,
    isBuildingEmpty: boolean,
  ): Promise<Person> {
    const key = `${castKey}:${isBuildingEmpty}`;
    const person =
      personByKey.get(key) ??
      (await (isBuildingEmpty
        ? joinEmptyBuilding(castKey)
        : signIn(backend, CAST[castKey].email)));
    personByKey.set(key, person);
    return person;
  };
}
