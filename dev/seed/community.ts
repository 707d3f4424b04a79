import { seedBoard } from './board';
import type { SeedContext } from './context';
import { seedDirectory } from './directory';
import { seedMarketplace } from './marketplace';

export async function seedCommunity(context: SeedContext): Promise<void> {
  await seedDirectory(context);
  await seedMarketplace(context);
  await seedBoard(context);
}
