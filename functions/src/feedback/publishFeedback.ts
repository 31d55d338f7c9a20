import { courseCollection } from '@sopan/domain/courses/types';
import {
  aggregateResponses,
  type FeedbackResponse,
} from '@sopan/domain/feedback/aggregateResponses';
import { findImprovementAreas } from '@sopan/domain/feedback/improvementAreas';
import {
  feedbackCommentsCollection,
  type FeedbackReport,
  feedbackReportCollection,
  PUBLICATION_BATCH_SIZE,
} from '@sopan/domain/feedback/types';
import { termCollection } from '@sopan/domain/institution/types';
import { defineInstitutionCollection } from '@sopan/domain/paths';
import { compact, pick, sortBy, union } from 'es-toolkit';
import { getFirestore, GrpcStatus, type Query } from 'firebase-admin/firestore';

import { readCurrentMembers } from '../access/readCurrentMembers';
import { getCollection, getReference, readDocument, requireDocument } from '../database';
import { type FindingStates, writeFindings } from '../recommendations/writeFindings';
import { feedbackResponseCollection } from './responses';

interface Publication {
  responseCount: number;
  facultyUserIds: string[];
  findingStates: FindingStates;
}

/** Keyed by course id, and closed to clients. */
const publicationCollection = defineInstitutionCollection<Publication>('feedbackPublications');

const CONFLICT_CODES = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION];

async function readResponsesInOrder(query: Query<FeedbackResponse>): Promise<FeedbackResponse[]> {
  const { docs } = await query.get();
  return sortBy(docs, [({ createTime }) => createTime.valueOf(), 'id']).map((document) =>
    document.data(),
  );
}

/** Rejects with one of `CONFLICT_CODES` when another run has published since it started. */
async function publishFullBatches(institutionId: string, courseId: string): Promise<void> {
  const database = getFirestore();
  const responses = getCollection(feedbackResponseCollection.getPath(institutionId));
  const query = responses.where('courseId', '==', courseId);
  const stored = await getReference(
    publicationCollection.getDocumentPath(institutionId, courseId),
  ).get();
  const previous = stored.data() ?? { responseCount: 0, facultyUserIds: [], findingStates: {} };
  const { count } = (await query.count().get()).data();
  if (count < previous.responseCount + PUBLICATION_BATCH_SIZE) return;

  const course = await readDocument(
    database,
    courseCollection.getDocumentPath(institutionId, courseId),
  );
  if (!course) return;
  const { termId } = course;
  const term = await requireDocument(
    database,
    termCollection.getDocumentPath(institutionId, termId),
    'term',
  );
  const { comments, ...aggregate } = aggregateResponses(await readResponsesInOrder(query));
  const report: FeedbackReport = {
    ...pick(course, ['programmeId', 'termId', 'code', 'title', 'faculty', 'facultyIds']),
    ...aggregate,
    courseId,
    termStartDate: term.startDate,
  };
  const faculty = await readCurrentMembers(institutionId, course.facultyIds);
  const facultyUserIds = union(
    previous.facultyUserIds,
    compact(faculty.map(({ userId }) => userId)),
  );

  const batch = database.batch();
  const commentsPath = feedbackCommentsCollection.getDocumentPath(institutionId, courseId);
  batch.set(
    getReference(feedbackReportCollection.getDocumentPath(institutionId, courseId)),
    report,
  );
  batch.set(getReference(commentsPath), { courseId, facultyUserIds, comments });
  const source = { institutionId, termId, sourceId: courseId };
  const findingStates = writeFindings(
    batch,
    source,
    findImprovementAreas(report),
    previous.findingStates,
  );
  const publication = { responseCount: report.responseCount, facultyUserIds, findingStates };
  if (stored.exists) batch.update(stored.ref, publication, { lastUpdateTime: stored.updateTime });
  else batch.create(stored.ref, publication);
  await batch.commit();
}

/**
 * Publishes a course's results when it has a new full batch of responses. It uses a precondition
 * instead of a transaction, whose locks would hold up a class that responds at once.
 */
export async function publishFeedback(institutionId: string, courseId: string): Promise<void> {
  try {
    await publishFullBatches(institutionId, courseId);
  } catch (error) {
    if (!CONFLICT_CODES.includes((error as { code: GrpcStatus }).code)) throw error;
    await publishFeedback(institutionId, courseId);
  }
}
