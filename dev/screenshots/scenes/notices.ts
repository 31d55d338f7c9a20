import { noticeCollection } from '@sopan/domain/notices/types';
import { getCollection } from '@sopan/functions/database';

import { SEED_IDS } from '../../seed/ids';
import { buildStateScenes } from '../buildStateScenes';
import type { Scene } from '../scene';

async function findCourseNotice(): Promise<{ noticeId?: string }> {
  const notices = getCollection(noticeCollection.getPath(SEED_IDS.institution));
  const { docs } = await notices.where('author.id', '==', SEED_IDS.faculty).limit(1).get();
  return { noticeId: docs[0]?.id };
}

export const scenes: Scene[] = [
  { name: 'received', login: 'parent', route: 'Notices' },
  { name: 'posted', login: 'admin', route: 'Notices' },
  { name: 'to-acknowledge', login: 'parent', route: 'NoticeDetail', params: findCourseNotice },
  { name: 'reach', login: 'faculty', route: 'NoticeDetail', params: findCourseNotice },
  { name: 'not-yet', login: 'faculty', route: 'NoticeAcknowledgements', params: findCourseNotice },
  {
    name: 'form',
    login: 'admin',
    route: 'NoticeForm',
    steps: (page) => page.getByText('A role').click(),
  },
  { name: 'list-empty', login: 'newadmin', route: 'Notices' },
  ...buildStateScenes({ name: 'received', login: 'parent', route: 'Notices' }),
];
