import type { SeedContext } from './context';

export async function seedNotices(_context: SeedContext): Promise<void> {}
