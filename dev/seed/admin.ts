import type { SeedContext } from './context';

export async function seedAdmin(_context: SeedContext): Promise<void> {}
