import type { Feature } from '../../navigation/feature';
import { AccountLinks } from './AccountLinks';
import { DataExportScreen } from './DataExportScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { PrivacyNoticeScreen } from './PrivacyNoticeScreen';

export const accountFeature: Feature = {
  screens: {
    PrivacyNotice: { component: PrivacyNoticeScreen },
    DeleteAccount: { component: DeleteAccountScreen },
    DataExport: { component: DataExportScreen, roles: ['admin'] },
  },
  youRows: [
    {
      section: 'account',
      icon: 'shield-checkmark',
      tone: 'success',
      title: 'Privacy',
      subtitle: 'What is stored, and who sees it',
      routeName: 'PrivacyNotice',
      order: 70,
    },
    {
      section: 'account',
      icon: 'trash',
      tone: 'danger',
      title: 'Delete account',
      routeName: 'DeleteAccount',
      order: 80,
    },
  ],
  collegeRows: [
    {
      section: 'settings',
      icon: 'download',
      tone: 'neutral',
      title: 'Export data',
      subtitle: "A copy of the college's records",
      routeName: 'DataExport',
      order: 90,
    },
  ],
  MembershipNotice: AccountLinks,
};
