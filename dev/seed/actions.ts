import type { ActionSubject } from '@sopan/domain/actions/subjects';
import { actionCollection, type ActionStatus } from '@sopan/domain/actions/types';
import { addCalendarDays } from '@sopan/domain/dates';
import { getReference } from '@sopan/functions/database';

import type { Member } from '../fixtures/members';
import { SEED_IDS } from './ids';
import type { SeedContext, SeededCollege, SeedStep } from './types';

interface SeedAction {
  title: string;
  description?: string;
  creator: Member;
  subject: ActionSubject;
  daysAgo: number;
  durationDays: number;
  status: ActionStatus;
  /** How far the figure has risen since the action was opened. */
  gain: number;
  comments?: [author: Member, body: string][];
}

function listSeedActions(college: SeededCollege): SeedAction[] {
  const { admin, faculty, student, strugglingStudent, parent, currentTerm, pastTerm } = college;
  const getOutcomeId = (courseId: string, index: number): string =>
    college.courses.find(({ id }) => id === courseId)?.outcomes[index]?.id ?? '';
  const getPoSubject = (termId: string, index: number): ActionSubject => ({
    kind: 'po',
    programmeId: SEED_IDS.programme,
    termId,
    poId: college.programmes.find(({ id }) => id === SEED_IDS.programme)?.outcomes[index]?.id ?? '',
  });
  const getStudentSubject = ({ id }: Member): ActionSubject => ({
    kind: 'student',
    studentId: id,
    termId: currentTerm.id,
    courseId: SEED_IDS.course,
  });
  return [
    {
      title: 'Weekly practice on past papers',
      creator: faculty,
      subject: getStudentSubject(student),
      daysAgo: 20,
      durationDays: 33,
      status: 'inProgress',
      gain: 11,
      comments: [
        [faculty, 'Try the five problems from Midterm 1 and bring them on Thursday.'],
        [student, 'Done four. I am stuck on the last one.'],
        [parent, 'Thank you. We have set aside an hour each evening.'],
      ],
    },
    {
      title: 'Meet the parents about attendance',
      description: 'Find out why the morning classes are missed, and agree a plan.',
      creator: admin,
      subject: getStudentSubject(strugglingStudent),
      daysAgo: 12,
      durationDays: 9,
      status: 'open',
      gain: 0,
    },
    {
      title: 'Hold two revision classes with worked examples',
      creator: faculty,
      subject: { kind: 'co', courseId: SEED_IDS.course, coId: getOutcomeId(SEED_IDS.course, 1) },
      daysAgo: 30,
      durationDays: 14,
      status: 'done',
      gain: 12,
    },
    {
      title: 'Add an open-ended investigation to each lab',
      description: 'Students design the experiment themselves and defend their conclusions.',
      creator: admin,
      subject: getPoSubject(currentTerm.id, 3),
      daysAgo: 25,
      durationDays: 45,
      status: 'inProgress',
      gain: 0.15,
    },
    {
      title: 'Run weekly problem-solving tutorials',
      creator: admin,
      subject: getPoSubject(pastTerm.id, 1),
      daysAgo: 350,
      durationDays: 30,
      status: 'done',
      gain: 0.3,
    },
  ];
}

/** The seed writes all marks at once, so the earlier figure has to be set afterwards. */
async function backdateOpeningFigure(
  institutionId: string,
  actionId: string,
  gain: number,
): Promise<void> {
  const reference = getReference(actionCollection.getDocumentPath(institutionId, actionId));
  const value = (await reference.get()).data()?.openingFigure?.value ?? null;
  if (value !== null) await reference.update('openingFigure.value', Math.max(value - gain, 0));
}

async function seedAction({ college, runCommand }: SeedContext, action: SeedAction): Promise<void> {
  const { title, description = '', subject, daysAgo, status, comments = [] } = action;
  const dueDate = addCalendarDays(college.today, action.durationDays - daysAgo);
  const input = { title, description, subject, dueDate, ownerId: college.faculty.id, source: null };
  const { actionId } = await runCommand(action.creator, 'createAction', input, { daysAgo });
  await runCommand(
    college.faculty,
    'setActionStatus',
    { actionId, status },
    { daysAgo: daysAgo - 10 },
  );
  for (const [index, [author, body]] of comments.entries()) {
    await runCommand(
      author,
      'addActionComment',
      { actionId, body },
      { daysAgo: comments.length - index },
    );
  }
  await backdateOpeningFigure(college.institution.id, actionId, action.gain);
}

export const seedActions: SeedStep = async (context) => {
  for (const action of listSeedActions(context.college)) await seedAction(context, action);
};
