import type { CommandInput } from '@sopan/domain/commands/commandTable';
import {
  courseRosterCollection,
  MAX_ITEMS_PER_ASSESSMENT,
  MAX_STUDENTS_PER_COURSE,
} from '@sopan/domain/courses/types';
import { EXPORT_FORMATS, MAX_FILE_SIZE_BYTES } from '@sopan/domain/files/types';
import { splitImportRows } from '@sopan/domain/marksTransfer/importChanges';
import { buildImportPreview } from '@sopan/domain/marksTransfer/importPreview';
import { recomputeRequestCollection, studentRecordCollection } from '@sopan/domain/records/types';
import { range } from 'es-toolkit';

import { type College, createCollege, createMember } from '../../support/college';
import { getRefusal, runCommand } from '../../support/commands';
import {
  buildAssessment,
  buildAttendance,
  buildEnrolment,
  buildItem,
  type CourseFixture,
  createCourse,
  writeCells,
} from '../../support/courses';
import { readStoredDocument, readStoredDocuments, waitForDocument } from '../../support/database';
import { downloadFile } from '../../support/outbox';
import { readMarks, readPlan } from '../../support/planning';
import { getReportPaths } from '../../support/reports';

let college: College;

beforeAll(async () => {
  college = await createCollege();
});

function getKey({ id }: CourseFixture) {
  return { courseId: id, assessmentId: 'midterm' };
}

function buildImport(
  course: CourseFixture,
  fields: Partial<CommandInput<'importMarks'>> = {},
): CommandInput<'importMarks'> {
  const rows = [{ studentId: college.student.id, marks: [7, 'absent' as const] }];
  return {
    ...getKey(course),
    newItems: [],
    eitherOrPairs: [],
    labels: ['Q1', 'Q2'],
    rows,
    ...fields,
  };
}

function uploadFile(course: CourseFixture, fileName: string, content: Buffer) {
  const file = { fileName, base64: content.toString('base64') };
  return runCommand(college.faculty, 'readMarksFile', { ...getKey(course), file });
}

function readRecords({ institutionId, id }: CourseFixture) {
  return readStoredDocuments(studentRecordCollection.getPath(institutionId, id));
}

async function previewFile(course: CourseFixture, fileName: string, content: Buffer) {
  const { worksheets } = await uploadFile(course, fileName, content);
  const roster = await waitForDocument(
    courseRosterCollection.getDocumentPath(course.institutionId, course.id),
  );
  const target = {
    assessment: course.assessments[0]!,
    outcomes: course.outcomes,
    roster,
    records: await readRecords(course),
  };
  return buildImportPreview(worksheets[0]!, target, { corrections: {}, erasesBlanks: true });
}

describe('reading a file', () => {
  test('writes nothing', async () => {
    const course = await createCourse(college);
    const { changes } = await previewFile(course, 'marks.csv', Buffer.from('USN,Q1\nCS001,7'));
    expect([changes.length, await readRecords(course)]).toEqual([1, []]);
  });

  test.each([
    ['above 5 MB', Buffer.alloc(MAX_FILE_SIZE_BYTES + 3, 'a'), 'larger than the 5 MB limit'],
    ['without roll numbers', Buffer.from('Name,Q1\nAditi Rao,7'), 'No roll number column'],
  ])('refuses a file %s', async (_, content, message) => {
    const refusal = await getRefusal(uploadFile(await createCourse(college), 'marks.csv', content));
    expect(refusal.userMessage).toContain(message);
  });
});

describe('importing', () => {
  test("stores the marks beside the student's other cells, and recomputes", async () => {
    const course = await createCourse(college);
    const attendance = buildAttendance(1, 1);
    await writeCells(course, { [college.student.id]: { q1: 2, q2: 3, ...attendance } });
    const rows = [{ studentId: college.student.id, marks: [9, 'unchanged' as const] }];
    await runCommand(college.faculty, 'importMarks', buildImport(course, { rows }));
    expect(await readMarks(course, college.student.id)).toEqual({ q1: 9, q2: 3, ...attendance });
    await waitForDocument(
      getReportPaths(college, course.id).course,
      ({ students }) => students[0]?.scorePct === 60,
    );
  });

  test('changes nothing the second time, also when it created the items', async () => {
    const course = await createCourse(college, {
      assessments: [buildAssessment({ id: 'midterm', items: [] })],
    });
    const input = buildImport(course, {
      newItems: [buildItem('q1'), buildItem('q2')],
      eitherOrPairs: [[[0], [1]]],
    });
    const requestPath = recomputeRequestCollection.getDocumentPath(
      college.institutionId,
      course.id,
    );
    const readState = () =>
      Promise.all([readPlan(course), readRecords(course), readStoredDocument(requestPath)]);
    expect(await runCommand(college.faculty, 'importMarks', input)).toEqual({
      changedCellCount: 2,
      createdItemCount: 2,
    });
    const state = await readState();
    expect(state[0].assessments[0]?.choiceGroups).toHaveLength(1);
    expect(await runCommand(college.faculty, 'importMarks', input)).toEqual({
      changedCellCount: 0,
      createdItemCount: 0,
    });
    expect(await readState()).toEqual(state);
  });

  test.each([
    ['a mark above the maximum', () => ({ studentId: college.students[1]!.id, marks: [11] })],
    ['a negative mark', () => ({ studentId: college.students[1]!.id, marks: [-1] })],
    ['a student outside the course', () => ({ studentId: college.parent.id, marks: [1] })],
  ])('refuses the whole import for %s', async (_, buildRow) => {
    const course = await createCourse(college);
    const input = buildImport(course);
    await getRefusal(
      runCommand(college.faculty, 'importMarks', { ...input, rows: [...input.rows, buildRow()] }),
    );
    expect(await readRecords(course)).toEqual([]);
  });

  test('refuses a locked assessment', async () => {
    const course = await createCourse(college, {
      assessments: [buildAssessment({ id: 'midterm', isLocked: true })],
    });
    expect(
      (await getRefusal(runCommand(college.faculty, 'importMarks', buildImport(course))))
        .userMessage,
    ).toContain('is locked');
  });

  test("refuses an admin and another course's faculty", async () => {
    const input = buildImport(await createCourse(college));
    for (const member of [college.admin, await createMember(college, 'faculty')]) {
      expect(await getRefusal(runCommand(member, 'importMarks', input))).toMatchObject({
        code: 'permission-denied',
      });
    }
  });

  test('imports a sheet at both limits', async () => {
    const items = range(MAX_ITEMS_PER_ASSESSMENT).map((index) =>
      buildItem(`question${index + 1000}`),
    );
    const enrolments = range(MAX_STUDENTS_PER_COURSE).map((index) => ({
      ...buildEnrolment(college.student),
      studentId: `student${index + 10000}`,
      rollNumber: `R${index}`,
    }));
    const course = await createCourse(college, {
      enrolments,
      assessments: [buildAssessment({ id: 'midterm', items })],
    });
    const lines = [
      ['USN', ...items.map(({ label }) => label)],
      ...enrolments.map(({ rollNumber }) => [rollNumber, ...items.map(() => 7.25)]),
    ];
    const preview = await previewFile(course, 'marks.csv', Buffer.from(lines.join('\n')));
    let changedCellCount = 0;
    for (const rows of splitImportRows(preview)) {
      const input = buildImport(course, { labels: preview.labels, rows });
      changedCellCount += (await runCommand(college.faculty, 'importMarks', input))
        .changedCellCount;
    }
    expect(changedCellCount).toBe(50_000);
  });
});

describe('exporting', () => {
  test.each(EXPORT_FORMATS)('a filled %s sheet imports unchanged', async (format) => {
    const rollNumbers = ['007', '9177240310420001', '24CS/3', '24E5'];
    const enrolments = college.students.map((student, index) => ({
      ...buildEnrolment(student),
      name: '=Rao, "छात्र"',
      rollNumber: rollNumbers[index]!,
    }));
    const course = await createCourse(college, { enrolments });
    await writeCells(course, {
      [college.student.id]: { q1: 7.25, q2: 'absent' },
      [college.students[1]!.id]: { q1: 0 },
    });
    const link = await runCommand(college.faculty, 'exportMarksSheet', {
      ...getKey(course),
      includesMarks: true,
      format,
    });
    expect(await previewFile(course, link.fileName, await downloadFile(link))).toMatchObject({
      changes: [],
      validationErrors: [],
      unchangedCount: 3,
      matchedStudentCount: 4,
    });
  });

  test('a template has the questions and students but no marks', async () => {
    const course = await createCourse(college, { students: [college.student] });
    await writeCells(course, { [college.student.id]: { q1: 7 } });
    const link = await runCommand(college.faculty, 'exportMarksSheet', {
      ...getKey(course),
      includesMarks: false,
      format: 'csv',
    });
    expect((await downloadFile(link)).toString().trim().split('\r\n')).toEqual([
      'Roll No,Name,Section,Q1,Q2',
      'Max marks,,,10,10',
      'CO,,,CO1,CO1',
      'Bloom,,,3,3',
      'CS001,Aditi Rao,A,,',
    ]);
  });

  test('scales the internal marks', async () => {
    const course = await createCourse(college, { students: [college.student] });
    await writeCells(course, { [college.student.id]: { q1: 7, q2: 6 } });
    const input = {
      courseId: course.id,
      scaledMaxMarks: 25,
      rounding: 'up',
      format: 'csv',
    } as const;
    const content = await downloadFile(
      await runCommand(college.admin, 'exportInternalMarks', input),
    );
    expect(content.toString().trim().split('\r\n')).toEqual([
      'Roll No,Name,Section,Midterm (20),Internal total (25),Remarks',
      'CS001,Aditi Rao,A,13,17,',
    ]);
  });
});
