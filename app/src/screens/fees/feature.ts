import type { Feature } from '../../navigation/feature';
import { BatchDuesScreen } from './billing/BatchDuesScreen';
import { DuesImportScreen } from './billing/DuesImportScreen';
import { FeeHeadsScreen } from './billing/FeeHeadsScreen';
import { ClaimsAttentionRow, DuesCard, FeeCollectionCard } from './homeCards';
import { DayBookScreen } from './office/DayBookScreen';
import { FeeOfficeScreen } from './office/FeeOfficeScreen';
import { OverdueDuesScreen } from './office/OverdueDuesScreen';
import { PaymentClaimsScreen } from './office/PaymentClaimsScreen';
import { RevenueScreen } from './office/RevenueScreen';
import { ReceiptScreen } from './ReceiptScreen';
import { FeesTab, StudentFeesScreen } from './student/StudentFeesScreen';

const admins = { roles: ['admin'], moduleName: 'fees' } as const;
const adminsAndFamily = { roles: ['admin', 'student', 'parent'], moduleName: 'fees' } as const;

export const feesFeature: Feature = {
  screens: {
    FeeOffice: { ...admins, component: FeeOfficeScreen },
    FeeHeads: { ...admins, component: FeeHeadsScreen },
    BatchDues: { ...admins, component: BatchDuesScreen },
    DuesImport: { ...admins, component: DuesImportScreen },
    Revenue: { ...admins, component: RevenueScreen },
    DayBook: { ...admins, component: DayBookScreen },
    OverdueDues: { ...admins, component: OverdueDuesScreen },
    PaymentClaims: { ...admins, component: PaymentClaimsScreen },
    StudentFees: { ...adminsAndFamily, component: StudentFeesScreen },
    Receipt: { ...adminsAndFamily, component: ReceiptScreen },
  },
  tabs: { Fees: { component: FeesTab, moduleName: 'fees' } },
  homeCards: { feeCollection: FeeCollectionCard, dues: DuesCard },
  attentionRows: [{ ...admins, component: ClaimsAttentionRow }],
  collegeRows: [
    {
      ...admins,
      section: 'office',
      icon: 'wallet',
      tone: 'success',
      title: 'Fees',
      subtitle: 'Dues, receipts and revenue',
      routeName: 'FeeOffice',
      order: 10,
    },
  ],
};
