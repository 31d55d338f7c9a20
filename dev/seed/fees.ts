import type { SeedStep } from './types';

export const seedFees: SeedStep = async () => {};
