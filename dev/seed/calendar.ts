import type { SeedContext } from './context';

export async function seedCalendar(_context: SeedContext): Promise<void> {}
