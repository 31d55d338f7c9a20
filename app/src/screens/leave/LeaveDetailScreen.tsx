import { formatDateTime } from '@sopan/domain/dates';
import { canCancelLeave, countLeaveDays, formatLeavePeriod } from '@sopan/domain/leave/periods';
import { LEAVE_TYPE_LABELS, type LeaveRequest } from '@sopan/domain/leave/types';
import { formatPerson } from '@sopan/domain/people/memberships';
import { formatCount } from '@sopan/domain/text';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { Card, HeroCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Metric } from '../../components/Metric';
import { Loaded, PendingState } from '../../components/ReadStates';
import { Divider, RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useDocument } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import type { RouteProps } from '../../navigation/types';
import { describeLeaveDetail, describeLeaveRequest } from '../../services/leave';
import { spacing } from '../../theme/tokens';
import { ApplicantAttendanceCard } from './ApplicantAttendanceCard';
import {
  CancelLeaveButton,
  DecisionButtons,
  DecisionSheet,
  type LeaveDecision,
} from './LeaveActions';
import { LEAVE_STATUS_STYLES, LeaveStatusBadge } from './LeaveRow';

const TITLE = 'Leave request';

function LabelledText({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <Stack gap={spacing.xs}>
      <Text variant="label" tone="neutral">
        {label}
      </Text>
      <Text>{text}</Text>
    </Stack>
  );
}

function ReasonCard({ request }: { request: LeaveRequest }): ReactElement {
  const detail = useDocument(describeLeaveDetail(useSession().institutionId, request.id));
  return (
    <Loaded result={detail} isCompact>
      {({ reason, decisionNote }) => (
        <Card>
          <LabelledText label="Reason" text={reason} />
          {decisionNote !== '' && (
            <>
              <Divider />
              <LabelledText label={`Comment from ${request.approver.name}`} text={decisionNote} />
            </>
          )}
        </Card>
      )}
    </Loaded>
  );
}

function Timeline({ request }: { request: LeaveRequest }): ReactElement {
  const { timeZone } = useSession().institution;
  const { applicant, approver, status, createdAt, closedAt } = request;
  const outcomeTitles = {
    pending: `Waiting for ${approver.name}`,
    approved: `Approved by ${approver.name}`,
    rejected: `Rejected by ${approver.name}`,
    cancelled: 'Cancelled',
  };
  return (
    <RowGroup>
      <ListRow
        icon="paper-plane"
        title={`Sent by ${applicant.name}`}
        subtitle={formatDateTime(createdAt, timeZone)}
      />
      <ListRow
        {...LEAVE_STATUS_STYLES[status]}
        title={outcomeTitles[status]}
        subtitle={closedAt === null ? null : formatDateTime(closedAt, timeZone)}
      />
    </RowGroup>
  );
}

function LeaveDetail({ request }: { request: LeaveRequest }): ReactElement {
  const { membershipId, today } = useSession();
  const [decision, setDecision] = useState<LeaveDecision | null>(null);
  const { id, applicant, applicantRole, rollNumber, approver, type, status } = request;
  const isApplicant = applicant.id === membershipId;
  const isApprover = approver.id === membershipId;
  const canDecide = isApprover && status === 'pending';
  const canCancel = isApplicant && canCancelLeave(request, today);
  return (
    <Screen
      title={TITLE}
      subtitle={formatPerson({ name: applicant.name, rollNumber })}
      footer={
        canDecide ? (
          <DecisionButtons onSelect={setDecision} />
        ) : (
          canCancel && <CancelLeaveButton request={request} />
        )
      }
    >
      <HeroCard>
        <Metric
          label={`${LEAVE_TYPE_LABELS[type]} leave`}
          value={formatCount(countLeaveDays(request), 'day')}
          trailing={<LeaveStatusBadge status={status} />}
        />
        <Text variant="rowTitle">{formatLeavePeriod(request)}</Text>
      </HeroCard>
      {isApplicant || isApprover ? (
        <ReasonCard request={request} />
      ) : (
        <Banner
          tone="neutral"
          icon="lock-closed"
          message={`Only ${applicant.name} and the approver can read the reason.`}
        />
      )}
      {canDecide && applicantRole === 'student' && <ApplicantAttendanceCard leaveRequestId={id} />}
      <Timeline request={request} />
      {decision && (
        <DecisionSheet request={request} decision={decision} onClose={() => setDecision(null)} />
      )}
    </Screen>
  );
}

export function LeaveDetailScreen({ route }: RouteProps<'LeaveDetail'>): ReactElement {
  const { institutionId } = useSession();
  const request = useDocument(describeLeaveRequest(institutionId, route.params.leaveRequestId));
  if (request.status === 'ready') return <LeaveDetail request={request.data} />;
  return (
    <Screen title={TITLE}>
      <PendingState status={request.status} />
    </Screen>
  );
}
