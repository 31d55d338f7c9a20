import { MAX_PROGRAMME_COUNT } from '@sopan/domain/institution/schemas';
import { type Programme, programmeCollection } from '@sopan/domain/institution/types';

import {
  describeDocument,
  describeQuery,
  type DocumentDescriptor,
  type QueryDescriptor,
} from './reads/descriptors';

/** In name order. */
export function describeProgrammes(
  institutionId: string,
  limit = MAX_PROGRAMME_COUNT,
): QueryDescriptor<Programme> {
  return describeQuery(programmeCollection.getPath(institutionId), {
    orderBy: [['name', 'asc']],
    limit,
  });
}

export function describeProgramme(
  institutionId: string,
  programmeId: string,
): DocumentDescriptor<Programme> {
  return describeDocument(programmeCollection.getDocumentPath(institutionId, programmeId));
}
