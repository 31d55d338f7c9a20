import { courseReportCollection } from '@sopan/domain/reports/types';
import { screen } from '@testing-library/react-native';

import { createCollege } from '../support/college';
import { buildAssessment, buildItem, createCourse } from '../support/courses';
import { waitForDocument } from '../support/database';
import { pressKeys } from '../support/marksGrid';
import { renderApp } from '../support/renderApp';

test('check 10: three marks entered offline sync on reconnect, and attainment recomputes', async () => {
  const college = await createCollege();
  const assessments = [buildAssessment({ id: 'midterm', items: [buildItem('q1')] })];
  const course = await createCourse(college, { assessments });
  const app = await renderApp(college.faculty);
  await app.navigate('MarksEntry', { courseId: course.id, assessmentId: 'midterm' });
  await screen.findByText('CS301 · 0 of 4 entered');

  app.setOnline(false);
  pressKeys('9', 'Next', '7', 'Next', '3');
  await screen.findByText('Offline · 3 marks saved on this phone');
  app.setOnline(true);

  await screen.findByText('All marks synced');
  const report = await waitForDocument(
    courseReportCollection.getDocumentPath(college.institutionId, course.id),
    ({ coResults }) => coResults[0]?.scoredCount === 3,
  );
  expect(report.coResults).toMatchObject([{ code: 'CO1', achievedCount: 2, level: 2 }]);
});
