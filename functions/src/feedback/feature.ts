import type { feedbackCommands } from '@sopan/domain/feedback/commands';

import type { ServerFeature } from '../serverFeature';
import { listCoursesToRate } from './listCoursesToRate';
import { rateStudentSkills } from './rateStudentSkills';
import { saveFeedbackForm } from './saveFeedbackForm';
import { submitCourseFeedback } from './submitCourseFeedback';

export const feedbackFeature: ServerFeature<typeof feedbackCommands> = {
  handlers: { listCoursesToRate, rateStudentSkills, saveFeedbackForm, submitCourseFeedback },
};
