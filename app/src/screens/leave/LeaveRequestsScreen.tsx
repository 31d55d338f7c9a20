import type { Term } from '@sopan/domain/institution/types';
import { countApprovedDays } from '@sopan/domain/leave/periods';
import { LEAVE_TYPE_LABELS, LEAVE_TYPES, type LeaveRequest } from '@sopan/domain/leave/types';
import { formatCount } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { ChildSwitcher, NoChildState } from '../../components/ChildSwitcher';
import { ListScreen } from '../../components/List';
import { Metric } from '../../components/Metric';
import { Screen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { usePagedQuery } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import type { RouteProps } from '../../navigation/types';
import { describeApplicantLeave } from '../../services/leave';
import { LEAVE_TYPE_ICONS, LeaveRow } from './LeaveRow';

function TermSummary({ requests, term }: { requests: LeaveRequest[]; term: Term }): ReactElement {
  const period = { fromDate: term.startDate, toDate: term.endDate };
  const totalDayCount = countApprovedDays(requests, period);
  return (
    <HeroCard>
      <Metric
        label={`Approved in ${term.name}`}
        value={String(totalDayCount)}
        suffix={totalDayCount === 1 ? 'day' : 'days'}
      />
      {totalDayCount > 0 && (
        <Row wraps>
          {LEAVE_TYPES.map((type) => {
            const dayCount = countApprovedDays(
              requests.filter((request) => request.type === type),
              period,
            );
            const label = `${LEAVE_TYPE_LABELS[type]} · ${formatCount(dayCount, 'day')}`;
            return dayCount > 0 && <Badge key={type} icon={LEAVE_TYPE_ICONS[type]} label={label} />;
          })}
        </Row>
      )}
    </HeroCard>
  );
}

export function LeaveRequestsScreen({
  route,
  navigation,
}: RouteProps<'LeaveRequests'>): ReactElement {
  const { institutionId, role, membership, student, currentTerm, today } = useSession();
  const applicant = route.params?.applicant ?? (role === 'parent' ? student : membership);
  const requests = usePagedQuery(applicant && describeApplicantLeave(institutionId, applicant.id));
  if (!applicant) {
    return (
      <Screen title="Leave">
        <NoChildState />
      </Screen>
    );
  }
  const canApply = applicant.id === membership.id && role !== 'admin';
  const openForm = (): void => navigation.navigate('LeaveForm');
  return (
    <ListScreen
      title={canApply ? 'My leave' : 'Leave'}
      subtitle={canApply ? undefined : applicant.name}
      toolbar={role === 'parent' && !route.params && <ChildSwitcher />}
      header={
        currentTerm && requests.data?.length ? (
          <TermSummary requests={requests.data} term={currentTerm} />
        ) : null
      }
      result={requests}
      getKey={({ id }) => id}
      getSectionTitle={({ toDate }) => (toDate >= today ? 'Now and ahead' : 'Earlier')}
      renderItem={(request) => <LeaveRow request={request} />}
      empty={{
        icon: 'calendar',
        title: 'No leave yet',
        message: canApply
          ? 'Apply when you will be away, and follow the decision here.'
          : `The dates and status appear here when ${applicant.name} applies.`,
      }}
      footer={canApply && <Button label="Apply for leave" icon="add" onPress={openForm} />}
    />
  );
}
