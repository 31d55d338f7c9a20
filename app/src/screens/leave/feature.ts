import type { Feature } from '../../navigation/feature';

export const leaveFeature: Feature = {};
