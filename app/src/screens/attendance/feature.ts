import type { Feature } from '../../navigation/feature';

export const attendanceFeature: Feature = {};
