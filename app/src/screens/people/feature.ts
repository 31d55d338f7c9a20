import type { Feature } from '../../navigation/feature';

export const peopleFeature: Feature = {};
