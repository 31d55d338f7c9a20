import type { SeedStep } from './types';

export const seedRanking: SeedStep = async () => {};
