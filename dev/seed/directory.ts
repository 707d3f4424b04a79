import { CAST, type CastKey } from './cast';
import { COMPANIES } from './companies';
import type { SeedContext } from './context';
import { drawLogo } from './pictures';

function listApprovedMembers(companyName: string): CastKey[] {
  return (Object.keys(CAST) as CastKey[]).filter(key => {
    const details = CAST[key];
    return (
      !key.startsWith('applicant') &&
      'companyName' in details &&
      details.companyName === companyName
    );
  });
}

export async function seedDirectory({
  buildingId,
  people,
}: SeedContext): Promise<void> {
  const path = { buildingId };
  const { api } = people.manager;
  for (const { logo, ...profile } of COMPANIES) {
    const image =
      logo &&
      (await api.upload('/buildings/{buildingId}/images', {
        path,
        file: await drawLogo(...logo),
      }));
    const company = await api.post('/buildings/{buildingId}/companies', {
      path,
      body: { ...profile, logoImageId: image?.id },
    });
    for (const key of listApprovedMembers(company.name)) {
      await api.patch('/buildings/{buildingId}/memberships/{id}', {
        path: { buildingId, id: people[key].membershipId },
        body: { companyId: company.id },
      });
    }
  }
}
