import { getSessionCellId } from '@sopan/domain/records/sessions';
import type { CellValue } from '@sopan/domain/records/types';
import { sortBy } from 'es-toolkit';
import fc from 'fast-check';

import { type College, createCollege, createMember } from '../../support/college';
import { type CourseFixture, createCourse } from '../../support/courses';
import { createSignedInClient, readStoredCell, SyncPhone } from '../../support/syncPhone';

const SEED = 20_270_111;
const RUN_COUNT = Number(process.env.SOPAN_PROPERTY_RUN_COUNT ?? 15);
const DAY_MS = 86_400_000;
const SESSION_CELL_ID = getSessionCellId({
  date: '2026-08-10',
  period: 1,
  group: { section: 'A', labBatch: null },
});

const phoneIndex = fc.constantFrom(0, 1);
const stepArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      kind: fc.constant('edit' as const),
      phoneIndex,
      studentIndex: fc.constantFrom(0, 0, 1),
      cell: fc.oneof(
        fc.record({
          cellId: fc.constant('q1'),
          value: fc.constantFrom<CellValue>(0, 2.5, 5, 7.25, 10, 'absent', null),
        }),
        fc.record({
          cellId: fc.constant(SESSION_CELL_ID),
          value: fc.constantFrom<CellValue>('present', 'absent', null),
        }),
      ),
      isCacheCurrent: fc.boolean(),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      kind: fc.constant('sync' as const),
      phoneIndex,
      commitFault: fc.constantFrom(null, null, 'requestLost' as const, 'replyLost' as const),
      isKilled: fc.boolean(),
    }),
  },
  fc.record({ kind: fc.constantFrom('toggleNetwork' as const, 'restart' as const), phoneIndex }),
);

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

interface ModelEdit {
  phone: SyncPhone;
  cellKey: string;
  value: CellValue;
  time: number;
  /** The time of the stored edit that was on the screen. */
  seenTime: number | undefined;
}

let college: College;
let signedInPhones: SyncPhone[];

beforeAll(async () => {
  college = await createCollege({ studentCount: 2 });
  const members = [college.faculty, await createMember(college, 'faculty')];
  signedInPhones = await Promise.all(
    members.map(async (member) => new SyncPhone(await createSignedInClient(member), member)),
  );
});

/** Runs one step a second on a simulated clock, then lets both phones sync without faults. */
async function runSteps(course: CourseFixture, steps: Step[], clockErrorsMs: number[]) {
  let time = Date.now() - DAY_MS;
  const edits: ModelEdit[] = [];
  const phones = await Promise.all(
    signedInPhones.map(({ firebase, member }, index) =>
      Object.assign(new SyncPhone(firebase, member), {
        clockErrorMs: clockErrorsMs[index],
        getSimulatedTime: () => time,
      }).start(),
    ),
  );
  for (const step of steps) {
    time += 1_000;
    const phone = phones[step.phoneIndex] as SyncPhone;
    if (step.kind === 'edit') {
      const studentId = college.students[step.studentIndex]?.id ?? '';
      const { cellId, value } = step.cell;
      const seenCell = step.isCacheCurrent
        ? await readStoredCell(course, studentId, cellId)
        : undefined;
      await phone.addEdits(course, [{ studentId, cellId, value, seenCell }]);
      edits.push({
        phone,
        cellKey: `${studentId} ${cellId}`,
        value,
        time,
        seenTime: seenCell?.editedAt,
      });
    } else if (step.kind === 'sync') {
      phone.commitFault = step.commitFault;
      phone.onBeforeCommit = step.isKilled ? () => phone.start() : null;
      await phone.queue.sync();
    } else if (step.kind === 'restart') {
      await phone.start();
    } else {
      phone.isOnline = !phone.isOnline;
    }
  }
  for (const phone of phones) {
    Object.assign(phone, { isOnline: true, commitFault: null, onBeforeCommit: null });
    await phone.queue.sync();
  }
  return { phones, edits };
}

/**
 * A phone's last edit of a cell that lost to the other phone must be listed, unless the other
 * phone's user saw it, or entered the same value.
 */
function isLossAccountedFor(lostEdit: ModelEdit, cellEdits: ModelEdit[], phones: SyncPhone[]) {
  const isKnown = cellEdits.some(
    ({ phone, seenTime, value }) =>
      phone !== lostEdit.phone && (seenTime === lostEdit.time || value === lostEdit.value),
  );
  const listedCells = phones
    .flatMap((phone) => phone.listIssues())
    .flatMap(({ issue }) => (issue.kind === 'conflict' ? [issue.ownCell, issue.otherCell] : []));
  return (
    isKnown ||
    listedCells.some(
      ({ editedAt, value }) => editedAt === lostEdit.time && value === lostEdit.value,
    )
  );
}

test(
  'random edits from two phones end with the last edit in every cell and every lost one listed',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { minLength: 10, maxLength: 24, size: 'max' }),
        fc.array(fc.integer({ min: -400 * DAY_MS, max: 400 * DAY_MS }), {
          minLength: 2,
          maxLength: 2,
        }),
        async (steps, clockErrorsMs) => {
          const faculty = signedInPhones.map(({ member }) => member);
          const course = await createCourse(college, { faculty });
          const { phones, edits } = await runSteps(course, steps, clockErrorsMs);

          expect(phones.map((phone) => phone.countPendingEdits())).toEqual([0, 0]);
          for (const cellKey of new Set(edits.map((edit) => edit.cellKey))) {
            const [studentId = '', cellId = ''] = cellKey.split(' ');
            const cellEdits = sortBy(
              edits.filter((edit) => edit.cellKey === cellKey),
              ['time'],
            );
            const lastEdit = cellEdits.at(-1);
            expect(await readStoredCell(course, studentId, cellId)).toEqual({
              value: lastEdit?.value,
              editedAt: lastEdit?.time,
              editedBy: lastEdit?.phone.member.id,
            });
            const lostEdit = cellEdits.filter(({ phone }) => phone !== lastEdit?.phone).at(-1);
            if (lostEdit) expect(isLossAccountedFor(lostEdit, cellEdits, phones)).toBe(true);
          }
        },
      ),
      { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
    ),
  RUN_COUNT * 10_000,
);
