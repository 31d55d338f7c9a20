import type { ReactElement, ReactNode } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useQuery } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/types';
import { describeNewestPendingReceipt } from '../../services/notices';

/** Keeps a notice on Home until it is acknowledged, also for someone who got no notification. */
export function PendingNoticeLead({ children }: { children: ReactNode }): ReactElement {
  const { institutionId, membershipId } = useSession();
  const navigation = useAppNavigation();
  const receipt = useQuery(describeNewestPendingReceipt(institutionId, membershipId)).data?.[0];
  return (
    <>
      {receipt && (
        <Card onPress={() => navigation.navigate('NoticeDetail', { noticeId: receipt.noticeId })}>
          <ListRow
            icon="megaphone"
            tone="warning"
            title={receipt.title}
            subtitle="Please read and acknowledge"
            hasChevron
          />
        </Card>
      )}
      {children}
    </>
  );
}
