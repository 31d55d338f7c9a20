import type { Feature } from '../../navigation/feature';

export const feedbackFeature: Feature = {};
