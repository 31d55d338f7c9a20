import type { Feature } from '../../navigation/feature';

export const noticesFeature: Feature = {};
