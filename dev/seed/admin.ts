import type { LocalFile } from '../../src/shared/services';
import { createRegisterFile } from '../fakes/registerFile';
import { CAST, type CastKey } from './cast';
import type { SeedContext } from './context';

const FLOOR_COUNT = 12;
/** Exclusive areas in m² of the units of each floor. */
const UNIT_AREAS = [132.48, 84.97, 59.5, 59.5, 72.36, 105.82];

/** The units that each member holds alone. */
const MEMBER_UNITS = {
  owner: ['301', '501', '502'],
  owner2: ['701', '706'],
  owner3: ['201', '202', '203', '204', '205', '206'],
  owner4: ['901', '902'],
  owner5: ['B101', '101', '106'],
} satisfies Partial<Record<CastKey, string[]>>;

const CO_OWNERS: Record<string, [name: string, share: string][]> = {
  '402': [
    ['신재원', '1/2'],
    ['배수진', '1/2'],
  ],
  '805': [
    ['Hyejin Nam', '2/3'],
    ['Taesung Nam', '1/3'],
  ],
};

const SURNAMES = ['김', '이', '박', '최', '정', '윤', '장'];
const GIVEN_NAMES = [
  '영호',
  '미경',
  '성진',
  '은주',
  '태식',
  '지훈',
  '경희',
  '현우',
];
const CORPORATIONS = ['가나자산신탁(주)', 'Mirae Holdings', '㈜한빛정밀'];

/** Returns the `owner,owner id,share` cells of each owner of a unit. */
function listOwnerCells(unitNumber: string, unitIndex: number): string[] {
  const key = Object.entries(MEMBER_UNITS).find(([, numbers]) =>
    numbers.includes(unitNumber),
  )?.[0] as CastKey | undefined;
  if (key) {
    return [`${CAST[key].name},1,1`];
  }
  const coOwners = CO_OWNERS[unitNumber];
  if (coOwners) {
    return coOwners.map(([name, share]) => `${name},,${share}`);
  }
  if (unitIndex % 5 === 0) {
    return [`${CORPORATIONS[unitIndex % CORPORATIONS.length]},1,1`];
  }
  const surname = SURNAMES[unitIndex % SURNAMES.length];
  return [`${surname}${GIVEN_NAMES[unitIndex % GIVEN_NAMES.length]},,1`];
}

function buildRegister(): LocalFile {
  const units = [{ number: 'B101', floor: -1, area: 412.75 }];
  for (let floor = 1; floor <= FLOOR_COUNT; floor += 1) {
    UNIT_AREAS.forEach((area, index) =>
      units.push({ number: `${floor}0${index + 1}`, floor, area }),
    );
  }
  return createRegisterFile([
    'unit,floor,exclusive area,owner,owner id,share',
    ...units.flatMap(({ number, floor, area }, index) =>
      listOwnerCells(number, index).map(
        cells => `${number},${floor},${area},${cells}`,
      ),
    ),
  ]);
}

export async function seedAdmin({
  buildingId,
  people,
}: SeedContext): Promise<void> {
  const { api } = people.manager;
  const path = { buildingId };
  await api.patch('/buildings/{buildingId}', {
    path,
    body: {
      officePhone: '02-555-0100',
      officeEmail: 'office@madang.example',
      officeHours: 'Weekdays 9:00–18:00, Room B102',
    },
  });

  const { errors } = await api.upload('/buildings/{buildingId}/unit-imports', {
    path,
    file: buildRegister(),
  });
  if (errors.length > 0) {
    throw new Error(`The seed register is invalid: ${JSON.stringify(errors)}`);
  }

  for (const key of Object.keys(MEMBER_UNITS) as CastKey[]) {
    const { name, membershipId } = people[key];
    const { items } = await api.get('/buildings/{buildingId}/owners', {
      path,
      query: { search: name },
    });
    await api.patch('/buildings/{buildingId}/memberships/{id}', {
      path: { buildingId, id: membershipId },
      body: { ownerIds: items.map(owner => owner.id) },
    });
  }
}
