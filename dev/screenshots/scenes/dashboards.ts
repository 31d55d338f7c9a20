import { SEED_IDS } from '../../seed/ids';
import { pressButtons } from '../pressButtons';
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
  { name: 'explanation', ...courseTab, steps: pressButtons(/worked out: CO attainment/) },
  { name: 'co', finalRoute: 'CoDetail', ...courseTab, steps: pressButtons(/^CO3:/) },
  {
    name: 'question',
    finalRoute: 'QuestionDetail',
    ...courseTab,
    steps: pressButtons(/^Midterm \d, Q/),
  },
  {
    name: 'po',
    finalRoute: 'PoDetail',
    login: 'admin',
    route: 'Dashboard',
    params: { scope: { kind: 'programme', programmeId } },
    steps: pressButtons(/^PO2:/),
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
  {
    name: 'tab-what-to-do',
    ...courseTab,
    steps: (page) => page.getByRole('tab', { name: 'What to do' }).click(),
  },
  { name: 'tab-admin', login: 'admin', tab: 'Dashboards' },
  { name: 'scope-picker', login: 'admin', tab: 'Dashboards', steps: pressButtons(/^Show:/) },
  {
    name: 'long-course',
    login: 'admin',
    route: 'Dashboard',
    params: { scope: { kind: 'course', courseId: SEED_IDS.longNamedCourse } },
  },
  {
    name: 'long-profile',
    login: 'admin',
    route: 'StudentProfile',
    params: { studentId: SEED_IDS.longNamedStudent },
  },
  {
    name: 'long-student-course',
    login: 'admin',
    route: 'StudentCourse',
    params: { studentId: SEED_IDS.longNamedStudent, courseId: SEED_IDS.longNamedCourse },
  },
];
