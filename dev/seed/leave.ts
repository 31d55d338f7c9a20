import type { SeedStep } from './types';

export const seedLeave: SeedStep = async () => {};
