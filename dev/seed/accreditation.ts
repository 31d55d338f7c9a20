import type { SeedStep } from './types';

export const seedAccreditation: SeedStep = async () => {};
