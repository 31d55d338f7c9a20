import type { Feature } from '../../navigation/feature';

export const planningFeature: Feature = {};
