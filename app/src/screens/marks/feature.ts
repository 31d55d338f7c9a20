import { SyncQueueProvider } from '../../hooks/useSyncQueue';
import type { Feature } from '../../navigation/feature';
import { CoursePrefetch } from './CoursePrefetch';
import { UnsyncedEditsWarning } from './UnsyncedEditsWarning';

export const marksFeature: Feature = {
  sessionTasks: [{ component: CoursePrefetch, roles: ['faculty'] }],
  UserProvider: SyncQueueProvider,
  UserTask: UnsyncedEditsWarning,
};
