import { MAX_PROGRAMME_COUNT } from '@sopan/domain/institution/schemas';
import {
  FACULTY_TABLE_ID,
  type FacultyTable,
  facultyTableCollection,
  type YearlyFigures,
  yearlyFiguresCollection,
} from '@sopan/domain/ranking/types';

import {
  describeDocument,
  describeQuery,
  type DocumentDescriptor,
  type QueryDescriptor,
} from './reads/descriptors';

/** One document per programme, with room for the other scopes and for deleted programmes. */
const MAX_SCOPE_COUNT = 2 * MAX_PROGRAMME_COUNT;

export function describeYearlyFigures(institutionId: string): QueryDescriptor<YearlyFigures> {
  return describeQuery(yearlyFiguresCollection.getPath(institutionId), { limit: MAX_SCOPE_COUNT });
}

export function describeFacultyTable(institutionId: string): DocumentDescriptor<FacultyTable> {
  return describeDocument(facultyTableCollection.getDocumentPath(institutionId, FACULTY_TABLE_ID));
}
