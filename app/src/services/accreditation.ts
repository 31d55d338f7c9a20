import {
  type EvidencePack,
  evidencePackCollection,
  MAX_SURVEYS_PER_PROGRAMME,
  type OutcomeSurvey,
  outcomeSurveyCollection,
} from '@sopan/domain/accreditation/types';

import { describeQuery, type QueryDescriptor } from './reads/descriptors';

const PACK_PAGE_SIZE = 20;

/** A programme's packs, or one course's files. */
export type PackOwner = { programmeId: string } | { courseId: string };

/** Newest first. */
export function describePacks(
  institutionId: string,
  owner: PackOwner,
): QueryDescriptor<EvidencePack> {
  return describeQuery(evidencePackCollection.getPath(institutionId), {
    where:
      'courseId' in owner
        ? [['courseId', '==', owner.courseId]]
        : [
            ['programmeId', '==', owner.programmeId],
            ['courseId', '==', null],
          ],
    orderBy: [['createdAt', 'desc']],
    limit: PACK_PAGE_SIZE,
  });
}

export function describeSurveys(
  institutionId: string,
  programmeId: string,
): QueryDescriptor<OutcomeSurvey> {
  return describeQuery(outcomeSurveyCollection.getPath(institutionId), {
    where: [['programmeId', '==', programmeId]],
    orderBy: [['createdAt', 'desc']],
    limit: MAX_SURVEYS_PER_PROGRAMME,
  });
}
