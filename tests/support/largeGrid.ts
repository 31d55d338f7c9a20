import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { createCollege } from './college';
import { buildAssessment, buildEnrolment, buildItem, createCourse } from './courses';
import { pressKeys } from './marksGrid';
import { renderApp } from './renderApp';
import { countRowRenders } from './rowRenders';

const KEY_NAMES = ['7', 'Next', '1', '2', 'Delete', 'Blank', 'Absent', 'Undo'];

/** One count per key, in 500 students × 60 items. The caller mocks with `profileRowModule`. */
export async function countKeypressRowRenders(): Promise<number[]> {
  const college = await createCollege({ studentCount: 1 });
  const items = range(60).map((index) => buildItem(`q${index}`));
  const enrolments = range(500).map((index) => ({
    ...buildEnrolment(college.student),
    studentId: `student${index}`,
    rollNumber: `R${index}`,
  }));
  const assessments = [buildAssessment({ id: 'midterm', items })];
  const course = await createCourse(college, { enrolments, assessments });
  const app = await renderApp(college.faculty);
  await app.navigate('MarksEntry', { courseId: course.id, assessmentId: 'midterm' });
  await screen.findByText(/^CS301 · \d+ of \d+ entered$/);
  app.setOnline(false);
  await screen.findByText(/^Offline/);
  pressKeys('Next moves across');
  return KEY_NAMES.map((keyName) => countRowRenders(() => pressKeys(keyName)));
}
