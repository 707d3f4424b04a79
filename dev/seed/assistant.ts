import type { SeedContext } from './context';

export async function seedAssistant(_context: SeedContext): Promise<void> {}
