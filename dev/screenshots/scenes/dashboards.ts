import { SEED_IDS } from '../../seed/ids';
import type { Scene } from '../scene';

const {
  course: courseId,
  programme: programmeId,
  currentTerm: termId,
  student: studentId,
} = SEED_IDS;

const SCOPE_SCENES = [
  { login: 'admin', scope: { kind: 'institution' } },
  { login: 'admin', scope: { kind: 'programme', programmeId } },
  { login: 'faculty', scope: { kind: 'course', courseId } },
  { login: 'student', scope: { kind: 'student', studentId } },
];

const VIEW_NAMES = { soFar: 'so-far', forecast: 'forecast', whatToDo: 'what-to-do' };

function clickButtons(...names: RegExp[]): Scene['steps'] {
  return async (page) => {
    for (const name of names) await page.getByRole('button', { name }).last().click();
  };
}

const courseTab = { login: 'faculty', tab: 'Dashboards' };

export const scenes: Scene[] = [
  ...SCOPE_SCENES.flatMap(({ login, scope }) =>
    Object.entries(VIEW_NAMES).map(([view, viewName]) => ({
      name: `${scope.kind}-${viewName}`,
      login,
      route: 'Dashboard',
      params: { scope, view },
    })),
  ),
  { name: 'tab', ...courseTab },
  { name: 'tab-offline', ...courseTab, state: 'offline' },
  { name: 'tab-parent', login: 'parent', tab: 'Dashboards' },
  { name: 'tab-empty', login: 'newadmin', tab: 'Dashboards' },
  { name: 'explanation', ...courseTab, steps: clickButtons(/worked out: CO attainment/) },
  { name: 'co', ...courseTab, steps: clickButtons(/^CO3:/) },
  { name: 'question', ...courseTab, steps: clickButtons(/^Midterm \d, Q/) },
  {
    name: 'po',
    login: 'admin',
    route: 'Dashboard',
    params: { scope: { kind: 'programme', programmeId } },
    steps: clickButtons(/^PO2:/),
  },
  { name: 'faculty-performance', login: 'admin', route: 'FacultyPerformance', params: { termId } },
  { name: 'profile', login: 'parent', route: 'StudentProfile', params: { studentId } },
  {
    name: 'profile-loading',
    login: 'admin',
    route: 'StudentProfile',
    params: { studentId },
    state: 'loading',
  },
  {
    name: 'profile-error',
    login: 'admin',
    route: 'StudentProfile',
    params: { studentId: SEED_IDS.sibling },
    state: 'error',
  },
  {
    name: 'profile-no-access',
    login: 'parent',
    route: 'StudentProfile',
    params: { studentId: SEED_IDS.strongStudent },
  },
  {
    name: 'student-course',
    login: 'struggling',
    route: 'StudentCourse',
    params: { studentId: SEED_IDS.strugglingStudent, courseId },
  },
  {
    name: 'search',
    login: 'admin',
    route: 'Search',
    steps: (page) => page.getByPlaceholder('Name, roll').fill('a'),
  },
];
