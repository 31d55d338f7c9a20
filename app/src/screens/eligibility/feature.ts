import type { Feature } from '../../navigation/feature';

export const eligibilityFeature: Feature = {};
