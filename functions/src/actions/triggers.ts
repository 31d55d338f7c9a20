import { isEqual } from 'es-toolkit';
import { onDocumentUpdated } from 'firebase-functions/firestore';

import type { FunctionOptions } from '../functionOptions';
import { refreshCourseActions } from './refreshActions';

const COPIED_FIELD_NAMES = ['title', 'facultyIds'];

export function createActionTriggers(options: FunctionOptions): Record<string, unknown> {
  return {
    refreshCourseActions: onDocumentUpdated(
      { ...options, retry: true, document: 'institutions/{institutionId}/courses/{courseId}' },
      async ({ data, params }) => {
        const isUnchanged = COPIED_FIELD_NAMES.every((fieldName) =>
          isEqual(data?.before.get(fieldName), data?.after.get(fieldName)),
        );
        if (!isUnchanged) await refreshCourseActions(params.institutionId, params.courseId);
      },
    ),
  };
}
