import type { SeedStep } from './types';

export const seedFeedback: SeedStep = async () => {};
