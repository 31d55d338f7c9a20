import { SEED_IDS } from '../../seed/ids';
import { buildStateScenes } from '../buildStateScenes';
import { pressButtons } from '../pressButtons';
import type { Scene } from '../scene';

const COURSE_FILE = [
  'Course code,Course title,Programme,Faculty,Batch,Sections',
  'CS510,Cloud Computing,CSE,faculty@sopan.test,,',
  'CS511,Compiler Design,CSE,Prof. Raman,,',
  'EC510,Antenna Design,ECE,,,A',
  'ME501,Heat Transfer,Mechanical,,,',
  'EC511,VLSI Design,ECE,,,',
].join('\n');

const currentTerm = { termId: SEED_IDS.currentTerm };
const pastTerm = { termId: SEED_IDS.pastTerm };
const course = { courseId: SEED_IDS.labCourse };
const programme = { programmeId: SEED_IDS.programme };

const adminScenes: Omit<Scene, 'login'>[] = [
  { name: 'college', tab: 'College' },
  {
    name: 'profile',
    route: 'InstitutionSettings',
    steps: (page) => page.getByRole('radio', { name: 'Teal' }).click(),
  },
  { name: 'thresholds', route: 'CalculationSettings' },
  {
    name: 'thresholds-review',
    route: 'CalculationSettings',
    steps: async (page) => {
      await page.getByLabel('CO threshold').fill('55');
      await pressButtons('Review changes')(page);
      await page.getByText('would change level').waitFor();
    },
  },
  { name: 'modules', route: 'Modules' },
  { name: 'card-order', route: 'CardOrder' },
  { name: 'recalculate', route: 'Recalculate' },
  { name: 'terms', route: 'Terms' },
  { name: 'term-form', route: 'Terms', steps: pressButtons('Add a term') },
  { name: 'term-open', route: 'TermDetail', params: currentTerm },
  { name: 'term-closed', route: 'TermDetail', params: pastTerm },
  {
    name: 'term-reopen',
    route: 'TermDetail',
    params: pastTerm,
    steps: pressButtons('Reopen this term'),
  },
  { name: 'rollover-source', route: 'Rollover', params: { targetTermId: SEED_IDS.currentTerm } },
  {
    name: 'rollover-groups',
    route: 'Rollover',
    params: { targetTermId: SEED_IDS.currentTerm },
    steps: async (page) => {
      await pressButtons('Continue')(page);
      await page.getByText('Keep the same faculty').waitFor();
    },
  },
  { name: 'programmes', route: 'Programmes' },
  { name: 'programme-form', route: 'Programmes', steps: pressButtons('Add a programme') },
  { name: 'programme', route: 'ProgrammeDetail', params: programme },
  {
    name: 'programme-outcome',
    route: 'ProgrammeDetail',
    params: programme,
    steps: pressButtons('Problem Analysis'),
  },
  { name: 'courses', route: 'CourseList' },
  { name: 'course-form', route: 'CourseForm', params: currentTerm },
  { name: 'course', route: 'CourseAdministration', params: course },
  {
    name: 'course-frozen',
    route: 'CourseAdministration',
    params: { courseId: SEED_IDS.pastCourse },
  },
  {
    name: 'course-enrol',
    route: 'CourseAdministration',
    params: course,
    steps: pressButtons('Enrol a section', 'A · 60'),
  },
  {
    name: 'course-in-use',
    route: 'CourseAdministration',
    params: course,
    steps: async (page) => {
      await pressButtons('More options', 'Delete course')(page);
      await page.getByText("can't be deleted").waitFor();
    },
  },
  { name: 'import', route: 'CourseImport', params: currentTerm },
  {
    name: 'import-preview',
    route: 'CourseImport',
    params: currentTerm,
    steps: async (page) => {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        pressButtons('Choose a file')(page),
      ]);
      await chooser.setFiles({
        name: 'Course allotment.csv',
        mimeType: 'text/csv',
        buffer: Buffer.from(COURSE_FILE),
      });
      await page.getByText('Choose another file').waitFor();
    },
  },
];

export const scenes: Scene[] = [
  { name: 'checklist', login: 'newadmin' },
  { name: 'empty-college', login: 'newadmin', tab: 'College' },
  { name: 'empty-programmes', login: 'newadmin', route: 'Programmes' },
  { name: 'empty-terms', login: 'newadmin', route: 'Terms' },
  { name: 'empty-courses', login: 'newadmin', route: 'CourseList' },
  ...buildStateScenes({
    name: 'course',
    login: 'admin',
    route: 'CourseAdministration',
    params: course,
  }),
  ...buildStateScenes({ name: 'courses', login: 'admin', route: 'CourseList' }),
  ...adminScenes.map((scene) => ({ ...scene, login: 'admin' })),
];
