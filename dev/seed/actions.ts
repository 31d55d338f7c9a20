import type { SeedStep } from './types';

export const seedActions: SeedStep = async () => {};
