import type { Notice } from '@sopan/domain/notices/types';
import { getPercentage } from '@sopan/domain/numbers';
import { formatCount } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { JobProgress } from '../../components/JobProgress';
import { ListRow } from '../../components/ListRow';
import { Metric } from '../../components/Metric';
import { ProgressBar } from '../../components/ProgressBar';
import { Loaded } from '../../components/ReadStates';
import { combineResults } from '../../hooks/readResult';
import { useJob } from '../../hooks/useJob';
import { useCount } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/types';
import { describeNoticeReceiptCount } from '../../services/notices';

interface NoticeProps {
  notice: Notice;
}

function AcknowledgementCard({ notice }: NoticeProps): ReactElement {
  const { institutionId } = useSession();
  const navigation = useAppNavigation();
  const counts = combineResults({
    doneCount: useCount(describeNoticeReceiptCount(institutionId, notice, 'acknowledged')),
    pendingCount: useCount(describeNoticeReceiptCount(institutionId, notice, 'pending')),
  });
  return (
    <Loaded result={counts} isCompact>
      {({ doneCount, pendingCount }) => (
        <Card>
          <Metric
            label="Acknowledged"
            value={String(doneCount)}
            suffix={`of ${doneCount + pendingCount}`}
          />
          <ProgressBar
            valuePct={getPercentage(doneCount, doneCount + pendingCount)}
            tone="success"
          />
          <Button
            label={pendingCount > 0 ? 'See who has not' : 'See the list'}
            variant="tinted"
            icon="people"
            onPress={() => navigation.navigate('NoticeAcknowledgements', { noticeId: notice.id })}
          />
        </Card>
      )}
    </Loaded>
  );
}

function RecipientCountCard({ notice }: NoticeProps): ReactElement {
  const { institutionId } = useSession();
  const result = useCount(describeNoticeReceiptCount(institutionId, notice, 'notRequired'));
  return (
    <Loaded result={result} isCompact>
      {(count) => (
        <Card>
          <ListRow
            icon="paper-plane"
            tone="success"
            title={`Sent to ${formatCount(count, 'person', 'people')}`}
            subtitle="No acknowledgement was asked for."
          />
        </Card>
      )}
    </Loaded>
  );
}

/** For the author and admins. It counts the receipts only once the job has written them all. */
export function NoticeReachCard({ notice }: NoticeProps): ReactElement {
  const job = useJob(notice.deliveryJobId);
  const isSending = job.status === 'loading' || (job.data && job.data.status !== 'done');
  if (isSending) return <JobProgress jobId={notice.deliveryJobId} title="Sending the notice" />;
  const ReachCard = notice.requiresAcknowledgement ? AcknowledgementCard : RecipientCountCard;
  return <ReachCard notice={notice} />;
}
