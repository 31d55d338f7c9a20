import type { ModuleName } from './types';

export const MODULE_LABELS: Record<ModuleName, string> = {
  attendance: 'Attendance',
  actions: 'Actions',
  fees: 'Fees',
  eligibility: 'Eligibility',
  leave: 'Leave',
  feedback: 'Feedback',
  notices: 'Notices',
  accreditation: 'Accreditation',
};
