import { SyncQueueProvider } from '../../hooks/useSyncQueue';
import type { Feature } from '../../navigation/feature';
import { CoursePrefetch } from './CoursePrefetch';
import { MarksEntryScreen } from './MarksEntryScreen';
import { RemovedAccessNotice } from './RemovedAccessNotice';
import { SyncAttentionRow, SyncYouRow } from './SyncRows';
import { SyncStatusScreen } from './SyncStatusScreen';
import { UnsyncedEditsWarning } from './UnsyncedEditsWarning';

export const marksFeature: Feature = {
  screens: {
    MarksEntry: { component: MarksEntryScreen, roles: ['admin', 'faculty'] },
    SyncStatus: { component: SyncStatusScreen },
  },
  youRows: [{ section: 'phone', component: SyncYouRow }],
  attentionRows: [{ component: SyncAttentionRow, order: 10 }],
  sessionTasks: [{ component: CoursePrefetch, roles: ['faculty'] }],
  UserProvider: SyncQueueProvider,
  UserTask: UnsyncedEditsWarning,
  MembershipNotice: RemovedAccessNotice,
};
