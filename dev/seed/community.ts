import type { SeedContext } from './context';

export async function seedCommunity(_context: SeedContext): Promise<void> {}
