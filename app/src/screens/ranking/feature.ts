import type { Feature } from '../../navigation/feature';

export const rankingFeature: Feature = {};
