import { onDocumentCreated } from 'firebase-functions/firestore';

import type { FunctionOptions } from '../functionOptions';
import { publishFeedback } from './publishFeedback';

export function createFeedbackTriggers(options: FunctionOptions): Record<string, unknown> {
  return {
    publishFeedback: onDocumentCreated(
      {
        ...options,
        retry: true,
        document: 'institutions/{institutionId}/feedbackResponses/{responseId}',
      },
      async ({ data, params }) => {
        if (data) await publishFeedback(params.institutionId, data.get('courseId'));
      },
    ),
  };
}
