import { SEED_IDS } from '../../seed/ids';
import { buildStateScenes } from '../buildStateScenes';
import type { Scene } from '../scene';

const courseParams = { courseId: SEED_IDS.course };

export const scenes: Scene[] = [
  { name: 'courses-to-rate', login: 'student', route: 'CoursesToRate' },
  {
    name: 'form',
    login: 'student',
    route: 'CourseFeedbackForm',
    params: courseParams,
    steps: async (page) => {
      await page.getByRole('radio', { name: 'Clarity: 5 of 5' }).click();
      await page.getByRole('radio', { name: 'Preparation: 4 of 5' }).click();
    },
  },
  {
    name: 'form-incomplete',
    login: 'student',
    route: 'CourseFeedbackForm',
    params: courseParams,
    steps: async (page) => {
      await page.getByRole('button', { name: 'Send feedback' }).click();
      await page.getByLabel('Comment (optional)').scrollIntoViewIfNeeded();
    },
  },
  { name: 'faculty', login: 'faculty', route: 'FacultyFeedback' },
  { name: 'results', login: 'faculty', route: 'CourseFeedbackResults', params: courseParams },
  {
    name: 'results-confidence',
    login: 'admin',
    route: 'CourseFeedbackResults',
    params: courseParams,
    steps: (page) => page.getByRole('button', { name: 'Comments' }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'not-enough-responses',
    login: 'faculty',
    route: 'CourseFeedbackResults',
    params: { courseId: SEED_IDS.labCourse },
  },
  { name: 'programme', login: 'admin', route: 'ProgrammeFeedback' },
  { name: 'comments', login: 'admin', route: 'FeedbackComments', params: courseParams },
  { name: 'form-editor', login: 'admin', route: 'FeedbackFormEditor', params: { kind: 'course' } },
  { name: 'skills-courses', login: 'faculty', route: 'SkillsCourses' },
  { name: 'skills-class', login: 'faculty', route: 'SkillsRating', params: courseParams },
  {
    name: 'skills-form',
    login: 'faculty',
    route: 'SkillsForm',
    params: { ...courseParams, studentId: SEED_IDS.student },
  },
  { name: 'student-skills', login: 'parent', route: 'StudentSkills' },
  { name: 'programme-empty', login: 'newadmin', route: 'ProgrammeFeedback' },
  ...buildStateScenes({ name: 'programme', login: 'admin', route: 'ProgrammeFeedback' }),
];
