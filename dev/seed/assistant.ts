import type { SeedContext } from './context';

const QUESTIONS = {
  tenant: ['How much is visitor parking?', 'When is the water shut off?'],
  owner: ['세무사 사무실 있어요?', '투표는 언제 마감돼요?', '다음 주 일정'],
};

export async function seedAssistant({
  buildingId,
  people,
}: SeedContext): Promise<void> {
  for (const key of ['tenant', 'owner'] as const) {
    for (const question of QUESTIONS[key]) {
      await people[key].api.post('/assistant', {
        body: { buildingId, question },
      });
    }
  }
}
