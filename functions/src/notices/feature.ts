import type { noticesCommands } from '@sopan/domain/notices/commands';

import type { ServerFeature } from '../serverFeature';
import { acknowledgeNotice } from './acknowledgeNotice';
import { deliverNoticeJob } from './deliverNoticeJob';
import { postNotice } from './postNotice';
import { refreshPendingReceipts } from './refreshPendingReceipts';
import { deleteNoticeReceiptsJob, withdrawNotice } from './withdrawNotice';

export const noticesFeature: ServerFeature<typeof noticesCommands> = {
  handlers: { acknowledgeNotice, postNotice, withdrawNotice },
  jobs: [deliverNoticeJob, deleteNoticeReceiptsJob],
  onMembershipsChanged: refreshPendingReceipts,
};
