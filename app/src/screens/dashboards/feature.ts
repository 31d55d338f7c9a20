import type { Feature } from '../../navigation/feature';

export const dashboardsFeature: Feature = {};
