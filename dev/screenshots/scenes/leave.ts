import { leaveRequestCollection, type LeaveStatus } from '@sopan/domain/leave/types';
import { getCollection } from '@sopan/functions/database';

import { SEED_IDS } from '../../seed/ids';
import { buildStateScenes } from '../buildStateScenes';
import type { Scene } from '../scene';

function createParamsFinder(applicantId: string, status: LeaveStatus): Scene['params'] {
  return async () => {
    const { docs } = await getCollection(leaveRequestCollection.getPath(SEED_IDS.institution))
      .where('applicant.id', '==', applicantId)
      .where('status', '==', status)
      .get();
    return { leaveRequestId: docs[0]?.id };
  };
}

const pendingParams = createParamsFinder(SEED_IDS.strugglingStudent, 'pending');
const approvedParams = createParamsFinder(SEED_IDS.student, 'approved');

export const scenes: Scene[] = [
  { name: 'requests', login: 'student', route: 'LeaveRequests' },
  { name: 'requests-empty', login: SEED_IDS.strongStudent, route: 'LeaveRequests' },
  { name: 'requests-parent', login: 'parent', route: 'LeaveRequests' },
  { name: 'form', login: 'student', route: 'LeaveForm' },
  { name: 'inbox', login: 'faculty', route: 'LeaveInbox' },
  { name: 'pending', login: 'faculty', route: 'LeaveDetail', params: pendingParams },
  {
    name: 'decision',
    login: 'faculty',
    route: 'LeaveDetail',
    params: pendingParams,
    steps: (page) => page.getByRole('button', { name: 'Approve' }).click(),
  },
  { name: 'approved', login: 'student', route: 'LeaveDetail', params: approvedParams },
  { name: 'approved-parent', login: 'parent', route: 'LeaveDetail', params: approvedParams },
  ...buildStateScenes({ name: 'requests', login: 'student', route: 'LeaveRequests' }),
];
