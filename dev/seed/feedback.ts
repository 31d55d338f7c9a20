import { DEFAULT_FORM_ITEMS } from '@sopan/domain/feedback/defaultForms';
import { MAX_RATING } from '@sopan/domain/feedback/types';
import { termCollection } from '@sopan/domain/institution/types';
import { getReference } from '@sopan/functions/database';
import { publishFeedback } from '@sopan/functions/feedback/publishFeedback';
import { clamp } from 'es-toolkit';

import type { CourseFixture } from '../fixtures/courses';
import { SEED_IDS } from './ids';
import { createRandom, getCyclicItem, type Random } from './random';
import type { SeedContext, SeedStep } from './types';

const DEFAULT_RESPONSE_COUNT = 5;
/** The lab is one short of its first results, which the `student` login can complete. */
const RESPONSE_COUNT_BY_COURSE_ID: Record<string, number> = {
  [SEED_IDS.course]: 10,
  [SEED_IDS.labCourse]: 4,
};
const MEAN_RATINGS_BY_COURSE_ID: Record<string, number[]> = {
  [SEED_IDS.course]: [4.7, 4.5, 2.6, 4.3, 4.1, 3.7],
  [SEED_IDS.pastCourse]: [4.1, 4.2, 3.1, 3.7, 3.6, 3.4],
};
const DEFAULT_MEAN_RATINGS = [4.3, 3.8, 4.5, 3.5, 4.1, 3.9, 3.3];
const MEAN_CONFIDENCES = [4.3, 4, 2.9, 3.6, 3.8];
const MEAN_SKILL_RATINGS = [4.2, 4.6, 2.6, 3.8, 3.1, 4];
const SKILL_RATED_STUDENT_COUNT = 4;

const COMMENTS = [
  'The worked examples on the board make hard topics easy to follow.',
  '',
  'We moved through the third unit too quickly. One revision class would help.',
  'Please share the slides before the class, not after it.',
  '',
  'Doubts are always answered, even outside class hours.',
  '',
  'More problems from earlier university papers, please.',
];

function buildAnswers(
  random: Random,
  questions: { id: string }[],
  meanRatings: number[],
): { id: string; rating: number }[] {
  return questions.map(({ id }, index) => {
    const rating = Math.round(getCyclicItem(meanRatings, index) + random.getNoise(1.2));
    return { id, rating: clamp(rating, 1, MAX_RATING) };
  });
}

async function seedResponses(
  { college, runCommand }: SeedContext,
  course: CourseFixture,
  courseIndex: number,
): Promise<void> {
  // Courses are seeded concurrently, so each has its own generator.
  const random = createRandom(1000 * (courseIndex + 1));
  const meanRatings =
    MEAN_RATINGS_BY_COURSE_ID[course.id] ?? DEFAULT_MEAN_RATINGS.slice(courseIndex % 4);
  const isLeftToRate = course.id === SEED_IDS.course || course.id === SEED_IDS.labCourse;
  const respondents = college.students
    .filter(({ id }) => course.enrolments.some(({ studentId }) => studentId === id))
    .filter(({ id }) => !isLeftToRate || id !== college.student.id)
    .slice(0, RESPONSE_COUNT_BY_COURSE_ID[course.id] ?? DEFAULT_RESPONSE_COUNT);
  for (const [index, student] of respondents.entries()) {
    await runCommand(student, 'submitCourseFeedback', {
      courseId: course.id,
      ratings: buildAnswers(random, DEFAULT_FORM_ITEMS.course, meanRatings),
      confidences: buildAnswers(random, course.outcomes, MEAN_CONFIDENCES),
      comment: getCyclicItem(COMMENTS, index),
    });
  }
  // Later steps read the results, so the trigger is not waited for.
  await publishFeedback(college.institution.id, course.id);
}

async function seedSkillRatings({ college, runCommand, random }: SeedContext): Promise<void> {
  const courseId = SEED_IDS.course;
  for (const { id: studentId } of college.students.slice(0, SKILL_RATED_STUDENT_COUNT)) {
    const ratings = buildAnswers(random, DEFAULT_FORM_ITEMS.skills, MEAN_SKILL_RATINGS);
    await runCommand(college.faculty, 'rateStudentSkills', { courseId, studentId, ratings });
  }
}

export const seedFeedback: SeedStep = async (context) => {
  const { institution, pastTerm, courses } = context.college;
  const pastTermReference = getReference(
    termCollection.getDocumentPath(institution.id, pastTerm.id),
  );
  const ratedCourses = courses.filter(({ programmeId }) => programmeId === SEED_IDS.programme);
  // A closed term takes no feedback.
  await pastTermReference.update({ status: 'open' });
  try {
    await Promise.all(ratedCourses.map((course, index) => seedResponses(context, course, index)));
  } finally {
    await pastTermReference.update({ status: pastTerm.status });
  }
  await seedSkillRatings(context);
};
