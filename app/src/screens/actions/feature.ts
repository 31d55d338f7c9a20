import type { Feature } from '../../navigation/feature';

export const actionsFeature: Feature = {};
