import type { Feature } from '../../navigation/feature';

export const setupFeature: Feature = {};
