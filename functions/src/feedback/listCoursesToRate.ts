import { courseCollection, courseRosterCollection } from '@sopan/domain/courses/types';
import type { CourseToRate } from '@sopan/domain/feedback/commands';
import { isCourseOpen } from '@sopan/domain/institution/terms';
import { termCollection } from '@sopan/domain/institution/types';
import { compareNaturally } from '@sopan/domain/text';
import { compact, pick } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import type { CommandContext } from '../commands/types';
import { getCollection, readDocuments } from '../database';
import { getOwnResponsePath } from './responses';

async function findOpenCourseIds({ institution, actor, today }: CommandContext): Promise<string[]> {
  const [terms, rosters] = await Promise.all([
    getCollection(termCollection.getPath(institution.id)).where('startDate', '<=', today).get(),
    getCollection(courseRosterCollection.getPath(institution.id))
      .where('enrolledStudentIds', 'array-contains', actor.id)
      .select('termId')
      .get(),
  ]);
  return rosters.docs
    .filter((roster) => {
      const term = terms.docs.find(({ id }) => id === roster.get('termId'));
      return term && isCourseOpen(term.data(), roster.id);
    })
    .map(({ id }) => id);
}

export async function listCoursesToRate(context: CommandContext): Promise<CourseToRate[]> {
  const database = getFirestore();
  const courseIds = await findOpenCourseIds(context);
  const coursePaths = courseIds.map((id) =>
    courseCollection.getDocumentPath(context.institution.id, id),
  );
  const courses = compact(await readDocuments(database, coursePaths));
  const responsePaths = courses.map(({ id }) => getOwnResponsePath(context, id));
  const responses = await readDocuments(database, responsePaths);
  return courses
    .map((course, index) => ({
      ...pick(course, ['id', 'termId', 'code', 'title', 'faculty']),
      isRated: responses[index] !== undefined,
    }))
    .sort((left, right) => compareNaturally(left.code, right.code));
}
