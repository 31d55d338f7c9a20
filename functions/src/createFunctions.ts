import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { type CallableRequest, onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { announceMembershipChange } from './access/announceMembershipChange';
import { deleteAccount } from './account/deleteAccount';
import { createActionTriggers } from './actions/triggers';
import { exposeRefusals } from './callable';
import { dispatchCommand } from './commands/dispatchCommand';
import type { Dependencies } from './dependencies';
import { createFeedbackTriggers } from './feedback/triggers';
import type { FunctionOptions } from './functionOptions';
import { runJob } from './jobs/runJob';
import { createNotificationTriggers } from './notifications/triggers';
import { recomputeCourse } from './reports/recomputeCourse';
import { runDailyTasks } from './runDailyTasks';
import { requestCode } from './signIn/requestCode';
import { verifyCode } from './signIn/verifyCode';

/** Google's front end appends the caller's address; earlier entries are the caller's own claim. */
function getIpAddress({ rawRequest }: CallableRequest<unknown>): string {
  return rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? 'unknown';
}

/** The entry point initializes the default Firebase app and exports the returned functions. */
export function createFunctions(
  dependencies: Dependencies,
  options: FunctionOptions,
): Record<string, unknown> {
  const triggerOptions = { ...options, retry: true, memory: '1GiB', timeoutSeconds: 540 } as const;
  return {
    requestCode: onCall(
      options,
      exposeRefusals((request) => requestCode(dependencies, request.data, getIpAddress(request))),
    ),
    verifyCode: onCall(
      options,
      exposeRefusals((request) => verifyCode(dependencies, request.data)),
    ),
    deleteAccount: onCall(
      options,
      exposeRefusals((request) => deleteAccount(dependencies, request.auth?.uid)),
    ),
    executeCommand: onCall(
      { ...options, memory: '1GiB', timeoutSeconds: 120 },
      exposeRefusals((request) => dispatchCommand(dependencies, request.auth?.uid, request.data)),
    ),
    recomputeCourse: onDocumentWritten(
      {
        ...triggerOptions,
        concurrency: 10,
        document: 'institutions/{institutionId}/recomputeRequests/{courseId}',
      },
      ({ params }) => recomputeCourse(dependencies, params.institutionId, params.courseId),
    ),
    runJob: onDocumentWritten(
      { ...triggerOptions, concurrency: 4, document: 'institutions/{institutionId}/jobs/{jobId}' },
      async ({ data, params }) => {
        const isNewRun = data?.after.get('runCount') > (data?.before.get('runCount') ?? 0);
        if (isNewRun) await runJob(dependencies, params.institutionId, params.jobId);
      },
    ),
    announceMembershipChange: onDocumentCreated(
      { ...triggerOptions, document: 'institutions/{institutionId}/membershipChanges/{changeId}' },
      ({ params }) => announceMembershipChange(dependencies, params.institutionId, params.changeId),
    ),
    // Every supported time zone's midnight falls on a quarter hour.
    runDailyTasks: onSchedule(
      { ...options, schedule: '*/15 * * * *', memory: '1GiB', timeoutSeconds: 540 },
      () => runDailyTasks(dependencies),
    ),
    ...createActionTriggers(options),
    ...createFeedbackTriggers(options),
    ...createNotificationTriggers(dependencies, options),
  };
}
