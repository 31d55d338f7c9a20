import type { Feature } from '../../navigation/feature';

export const marksFeature: Feature = {};
