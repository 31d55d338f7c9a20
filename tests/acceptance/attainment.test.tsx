import { buildLinkPath } from '@sopan/domain/links';
import { screen } from '@testing-library/react-native';

import { createCollege } from '../support/college';
import {
  buildAssessment,
  buildItem,
  buildOutcome,
  createCourse,
  writeCells,
} from '../support/courses';
import { pressButton, renderApp } from '../support/renderApp';

const NO_ACCESS_TITLE = "You don't have access to this";

test('check 2: marks of 15, 12, 10 and 8 out of 20 show CO1 at 50%, level 1', async () => {
  const college = await createCollege();
  const course = await createCourse(college, {
    assessments: [buildAssessment({ items: [buildItem('q1', { maxMarks: 20 })] })],
  });
  const marks = [15, 12, 10, 8];
  await writeCells(
    course,
    Object.fromEntries(college.students.map(({ id }, index) => [id, { q1: marks[index]! }])),
  );

  await (await renderApp(college.faculty)).openTab('Dashboards');

  expect(await screen.findByLabelText('CO1: 50%, level 1')).toBeOnTheScreen();
});

test('check 3: CO levels 3 and 1 at strengths 3 and 1 show PO1 at 2.50', async () => {
  const college = await createCollege({ studentCount: 2 });
  const course = await createCourse(college, {
    outcomes: [buildOutcome('co1'), buildOutcome('co2', { strengthByPoId: { po1: 1 } })],
    assessments: [
      buildAssessment({ items: [buildItem('q1'), buildItem('q2', { coIds: ['co2'] })] }),
    ],
  });
  await writeCells(course, {
    [college.students[0]!.id]: { q1: 9, q2: 8 },
    [college.students[1]!.id]: { q1: 7, q2: 2 },
  });

  await (await renderApp(college.faculty)).openTab('Dashboards');

  expect(await screen.findByLabelText('PO1: 2.50')).toBeOnTheScreen();
});

test('check 4: 14 of 20 on Bloom 6 items gives a creative quotient of 70', async () => {
  const college = await createCollege({ studentCount: 1 });
  const items = [
    buildItem('q1', { bloomLevel: 6 }),
    buildItem('q2', { bloomLevel: 6 }),
    buildItem('q3'),
  ];
  const course = await createCourse(college, { assessments: [buildAssessment({ items })] });
  await writeCells(course, { [college.student.id]: { q1: 8, q2: 6, q3: 1 } });

  await renderApp(college.student);

  await screen.findByText('14 of 20 on Bloom 5–6');
  expect(screen.getByRole('button', { name: /Creative quotient/ })).toHaveTextContent(/^70/);
});

test('check 11: a parent opens their child’s profile from a link, and no other student’s', async () => {
  const college = await createCollege({ studentCount: 2 });
  const course = await createCourse(college);
  const otherStudent = college.students[1]!;
  await writeCells(course, { [otherStudent.id]: { q1: 9, q2: 9 } });
  const linkPath = buildLinkPath('StudentProfile', { studentId: college.student.id });
  const app = await renderApp(college.parent, { linkPath });
  await screen.findByText(/Mentor: Farida Iyer/);

  for (const routeName of [
    'StudentProfile',
    'StudentCourse',
    'StudentFees',
    'StudentEligibility',
  ] as const) {
    await pressButton('Back');
    app.openLink(buildLinkPath(routeName, { studentId: otherStudent.id, courseId: course.id }));

    expect(await screen.findByText(NO_ACCESS_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(new RegExp(otherStudent.name))).toBeNull();
  }
});
