import type { LeaveApprover } from '@sopan/domain/leave/commands';
import { countLeaveDays, formatLeavePeriod } from '@sopan/domain/leave/periods';
import { LEAVE_TYPE_LABELS, LEAVE_TYPES } from '@sopan/domain/leave/types';
import { formatCount, formatList } from '@sopan/domain/text';
import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { HeroCard } from '../../components/Card';
import { CommandLoaded } from '../../components/CommandLoaded';
import { EmptyState } from '../../components/EmptyState';
import { ChipsField, SelectField } from '../../components/form/ChoiceFields';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useCommandForm } from '../../components/form/useCommandForm';
import { Metric } from '../../components/Metric';
import { Screen } from '../../components/Screen';
import { Row, Stack } from '../../components/Stack';
import { useCommandResult } from '../../hooks/useCommandResult';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/types';
import { spacing } from '../../theme/tokens';

const TITLE = 'Apply for leave';
const TYPE_OPTIONS = LEAVE_TYPES.map((type) => ({ value: type, label: LEAVE_TYPE_LABELS[type] }));

function LeaveForm({ approvers }: { approvers: LeaveApprover[] }): ReactElement {
  const navigation = useAppNavigation();
  const { today, membership } = useSession();
  const usualApprover = approvers.find(
    ({ id }) => approvers.length === 1 || id === membership.mentor?.id,
  );
  const form = useCommandForm('applyForLeave', {
    defaultValues: {
      type: 'casual',
      fromDate: today,
      toDate: today,
      reason: '',
      approverId: usualApprover?.id ?? '',
    },
    successMessage: 'Request sent',
    onSuccess: () => navigation.goBack(),
  });
  const { control, getValues, setValue, clearErrors } = form;
  const [fromDate, toDate] = useWatch({ control, name: ['fromDate', 'toDate'] });
  const dayCount = Math.max(countLeaveDays({ fromDate, toDate }), 1);

  // A new first day moves the last day along, and outdates a refusal of the earlier dates.
  useEffect(() => {
    if (getValues('toDate') < fromDate) setValue('toDate', fromDate);
    clearErrors('toDate');
  }, [fromDate, getValues, setValue, clearErrors]);

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Send request">
      <HeroCard>
        <Metric
          label={formatLeavePeriod({ fromDate, toDate })}
          value={formatCount(dayCount, 'day')}
        />
      </HeroCard>
      <Row align="flex-start" gap={spacing.md}>
        <Stack fills>
          <DateField control={control} name="fromDate" label="First day" />
        </Stack>
        <Stack fills>
          <DateField control={control} name="toDate" label="Last day" minimumDate={fromDate} />
        </Stack>
      </Row>
      <ChipsField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
      <SelectField
        control={control}
        name="approverId"
        label="Send to"
        options={approvers.map(({ id, name, courseCodes }) => ({
          value: id,
          label: name,
          description: formatList(courseCodes) || 'Management',
        }))}
      />
      <TextField
        control={control}
        name="reason"
        label="Reason"
        kind="multiline"
        hint="Only you and your approver can read this."
      />
    </FormScreen>
  );
}

export function LeaveFormScreen(): ReactElement {
  const approvers = useCommandResult('listLeaveApprovers', {});
  if (approvers.data?.length) return <LeaveForm approvers={approvers.data} />;
  return (
    <Screen title={TITLE}>
      <CommandLoaded result={approvers}>
        {() => (
          <EmptyState
            icon="people"
            title="Nobody can approve your leave yet"
            message="You can't approve your own request, so the college needs another admin first."
          />
        )}
      </CommandLoaded>
    </Screen>
  );
}
