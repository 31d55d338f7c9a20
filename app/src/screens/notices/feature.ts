import type { Feature } from '../../navigation/feature';
import { NoticeAcknowledgementsScreen } from './NoticeAcknowledgementsScreen';
import { NoticeDetailScreen } from './NoticeDetailScreen';
import { NoticeFormScreen } from './NoticeFormScreen';
import { NoticesScreen } from './NoticesScreen';
import { PendingNoticeLead } from './PendingNoticeLead';

const EVERYONE = { moduleName: 'notices' } as const;
const STAFF = { ...EVERYONE, roles: ['admin', 'faculty'] } as const;
const NOTICES_ROW = {
  icon: 'megaphone',
  tone: 'warning',
  title: 'Notices',
  routeName: 'Notices',
} as const;

export const noticesFeature: Feature = {
  screens: {
    Notices: { ...EVERYONE, component: NoticesScreen },
    NoticeDetail: { ...EVERYONE, component: NoticeDetailScreen },
    NoticeForm: { ...STAFF, component: NoticeFormScreen },
    NoticeAcknowledgements: { ...STAFF, component: NoticeAcknowledgementsScreen },
  },
  homeLeads: [{ ...EVERYONE, component: PendingNoticeLead, order: 10 }],
  collegeRows: [
    { ...STAFF, ...NOTICES_ROW, section: 'office', subtitle: 'Post, and see who has acknowledged' },
  ],
  youRows: [
    { ...EVERYONE, ...NOTICES_ROW, section: 'activity', subtitle: 'News from the college' },
  ],
};
