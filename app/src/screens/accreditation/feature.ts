import type { Feature } from '../../navigation/feature';

export const accreditationFeature: Feature = {};
