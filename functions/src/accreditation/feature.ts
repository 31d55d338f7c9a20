import type { accreditationCommands } from '@sopan/domain/accreditation/commands';

import type { ServerFeature } from '../serverFeature';
import { packJob } from './packJob';
import {
  generateCourseFile,
  generatePack,
  getCourseFileReadiness,
  getPackLink,
  getPackReadiness,
} from './packs';
import { deleteSurvey, saveSurvey } from './surveys';

export const accreditationFeature: ServerFeature<typeof accreditationCommands> = {
  handlers: {
    getPackReadiness,
    generatePack,
    getCourseFileReadiness,
    generateCourseFile,
    getPackLink,
    saveSurvey,
    deleteSurvey,
  },
  jobs: [packJob],
};
