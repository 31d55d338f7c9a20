import type { feesCommands } from '@sopan/domain/fees/commands';

import type { ServerFeature } from '../serverFeature';
import { announceOverdueDues } from './announceOverdueDues';
import { batchDuesJob, createBatchDues, previewBatchDues } from './batchDues';
import { confirmPaymentClaim, declinePaymentClaim, submitPaymentClaim } from './claims';
import { exportReceipt } from './exportReceipt';
import { exportDayBook, exportOverdueDues, exportRevenue } from './exportReports';
import { deleteFeeHead, saveFeeHead } from './feeHeads';
import { exportDuesTemplate, importDues, importDuesJob, previewDuesImport } from './importDues';
import { recordPayment, reversePayment } from './payments';
import { renameStudentDues } from './renameStudentDues';
import { createStudentDues, deleteDue, waiveDue } from './studentDues';

export const feesFeature: ServerFeature<typeof feesCommands> = {
  handlers: {
    saveFeeHead,
    deleteFeeHead,
    createStudentDues,
    previewBatchDues,
    createBatchDues,
    previewDuesImport,
    importDues,
    exportDuesTemplate,
    waiveDue,
    deleteDue,
    recordPayment,
    reversePayment,
    exportReceipt,
    submitPaymentClaim,
    confirmPaymentClaim,
    declinePaymentClaim,
    exportRevenue,
    exportDayBook,
    exportOverdueDues,
  },
  jobs: [batchDuesJob, importDuesJob],
  runDailyTask: announceOverdueDues,
  onMembershipsChanged: renameStudentDues,
};
