import type { Feature } from '../../navigation/feature';

export const feesFeature: Feature = {};
