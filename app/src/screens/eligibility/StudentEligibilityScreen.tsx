import { formatDateTime } from '@sopan/domain/dates';
import { describeDecision, isAttendanceShortfall } from '@sopan/domain/eligibility/describeChecks';
import type { EligibilityStatus } from '@sopan/domain/eligibility/types';
import type { Term } from '@sopan/domain/institution/types';
import { formatList } from '@sopan/domain/text';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useConfirm } from '../../components/OverlayProvider';
import { ProgressRing } from '../../components/ProgressRing';
import { Loaded } from '../../components/ReadStates';
import { Screen } from '../../components/Screen';
import { Row, Stack } from '../../components/Stack';
import { TermPicker } from '../../components/TermPicker';
import { Text } from '../../components/Text';
import { useCommand } from '../../hooks/useCommand';
import { useSession } from '../../hooks/useSession';
import { type RouteProps, useAppNavigation } from '../../navigation/types';
import { CheckCard } from './CheckCard';
import { ExcusedLeaveNote } from './ExcusedLeaveNote';
import { OverrideSheet } from './OverrideSheet';
import { useStudentEligibility } from './useStudentEligibility';

function summarizeStatus({ override, reasons, checks }: EligibilityStatus): string {
  if (override) return 'Decided by the college, whatever the rules say.';
  if (reasons.length > 0)
    return `${reasons.length > 1 ? 'Reasons' : 'Reason'}: ${formatList(reasons)}`;
  return checks.length > 0 ? 'Every rule is met.' : 'No rule applies.';
}

function StatusDetails({ status, term }: { status: EligibilityStatus; term: Term }): ReactElement {
  const { institution, isModuleEnabled } = useSession();
  const navigation = useAppNavigation();
  const { checks, reasons, override, studentId } = status;
  const metCount = checks.length - reasons.length;
  const isOpen = term.status === 'open';
  const firstShortfall = checks.find(isAttendanceShortfall);
  return (
    <>
      <HeroCard>
        <Row gap={16}>
          {checks.length > 0 && (
            <ProgressRing
              valuePct={(100 * metCount) / checks.length}
              label={`${metCount}/${checks.length}`}
            />
          )}
          <Stack fills gap={2}>
            <Text variant="title">{describeDecision(status)}</Text>
            <Text>{summarizeStatus(status)}</Text>
          </Stack>
        </Row>
      </HeroCard>
      {!isOpen && (
        <Banner
          tone="neutral"
          icon="lock-closed"
          message={`${term.name} is closed. This is the status it closed with.`}
        />
      )}
      {override && (
        <Banner
          icon="create"
          title={`${override.author.name} · ${formatDateTime(override.createdAt, institution.timeZone)}`}
          message={override.note}
        />
      )}
      {checks.map((check, index) => (
        <CheckCard key={index} check={check} showsRemedies={isOpen && !override?.isEligible}>
          {check === firstShortfall && <ExcusedLeaveNote studentId={studentId} term={term} />}
          {check.kind === 'dues' && !check.isMet && isModuleEnabled('fees') && (
            <Button
              label="See dues"
              variant="tinted"
              onPress={() => navigation.navigate('StudentFees', { studentId })}
            />
          )}
        </CheckCard>
      ))}
    </>
  );
}

function WithdrawButton({ status }: { status: EligibilityStatus }): ReactElement {
  const confirm = useConfirm();
  const { execute, isPending } = useCommand('withdrawEligibilityOverride', {
    successMessage: 'Override withdrawn',
  });

  async function confirmWithdrawal(): Promise<void> {
    const decision = describeDecision({ isEligible: status.reasons.length === 0 }).toLowerCase();
    const isConfirmed = await confirm({
      title: 'Withdraw the override?',
      message: `By the rules, ${status.name} is ${decision}.`,
      confirmLabel: 'Withdraw',
      isDestructive: true,
    });
    if (isConfirmed) await execute({ termId: status.termId, studentId: status.studentId });
  }

  return (
    <Button
      label="Withdraw the override"
      variant="dangerTinted"
      isLoading={isPending}
      onPress={() => void confirmWithdrawal()}
    />
  );
}

export function StudentEligibilityScreen({
  route,
}: RouteProps<'StudentEligibility'>): ReactElement {
  const { role } = useSession();
  const [termId, setTermId] = useState(route.params.termId);
  const { term, result } = useStudentEligibility(route.params.studentId, termId);
  const [isOverriding, setIsOverriding] = useState(false);
  const status = result.data;
  const canOverride = role === 'admin' && term?.status === 'open';

  return (
    <Screen
      title={status?.name ?? 'Eligibility'}
      subtitle={status ? `${status.rollNumber} · Eligibility` : undefined}
      picker={<TermPicker termId={term?.id} onChange={setTermId} />}
      footer={
        status &&
        canOverride &&
        (status.override ? (
          <WithdrawButton status={status} />
        ) : (
          <Button
            label="Override the rules"
            icon="create"
            variant="tinted"
            onPress={() => setIsOverriding(true)}
          />
        ))
      }
    >
      <Loaded result={result}>
        {() =>
          status && term ? (
            <StatusDetails status={status} term={term} />
          ) : (
            <EmptyState
              icon="shield-checkmark"
              title="No courses in this term"
              message="Eligibility appears after enrolment in a course. Try another term."
            />
          )
        }
      </Loaded>
      {status && isOverriding && (
        <OverrideSheet status={status} onClose={() => setIsOverriding(false)} />
      )}
    </Screen>
  );
}
