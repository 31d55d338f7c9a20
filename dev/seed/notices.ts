import type { SeedStep } from './types';

export const seedNotices: SeedStep = async () => {};
