import { SEED_IDS } from '../../seed/ids';
import { buildStateScenes } from '../buildStateScenes';
import type { Scene } from '../scene';

const COURSE_TAB = {
  login: 'faculty',
  route: 'CourseDetail',
  params: { courseId: SEED_IDS.course, tab: 'attendance' },
};

export const scenes: Scene[] = [
  { name: 'sessions', ...COURSE_TAB },
  {
    name: 'students',
    ...COURSE_TAB,
    steps: (page) => page.getByRole('button', { name: 'Students', exact: true }).click(),
  },
  {
    name: 'edit-session',
    ...COURSE_TAB,
    steps: (page) =>
      page
        .getByRole('button', { name: /Period/ })
        .first()
        .click(),
  },
  {
    name: 'new-session',
    login: 'faculty',
    route: 'AttendanceSession',
    params: { courseId: SEED_IDS.course },
    steps: (page) =>
      page
        .getByRole('button', { name: /: Present/ })
        .nth(1)
        .click(),
  },
  {
    name: 'student-record',
    login: 'struggling',
    route: 'StudentAttendance',
    params: { courseId: SEED_IDS.course, studentId: SEED_IDS.strugglingStudent },
  },
  ...buildStateScenes({
    name: 'session',
    login: 'admin',
    route: 'AttendanceSession',
    params: { courseId: SEED_IDS.course },
  }),
  {
    name: 'students-empty',
    ...COURSE_TAB,
    route: 'AttendanceSession',
    steps: (page) => page.getByPlaceholder(/name or roll/i).fill('zz'),
  },
];
