import { formatLeavePeriod } from '@sopan/domain/leave/periods';
import type { LeaveRequest } from '@sopan/domain/leave/types';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useCommandForm } from '../../components/form/useCommandForm';
import { useConfirm } from '../../components/OverlayProvider';
import { Row, Stack } from '../../components/Stack';
import { useCommand } from '../../hooks/useCommand';

export type LeaveDecision = 'approved' | 'rejected';

interface DecisionSheetProps {
  request: LeaveRequest;
  decision: LeaveDecision;
  onClose: () => void;
}

export function DecisionSheet({ request, decision, onClose }: DecisionSheetProps): ReactElement {
  const form = useCommandForm('decideLeave', {
    defaultValues: { leaveRequestId: request.id, decision, decisionNote: '' },
    successMessage: `Leave ${decision}`,
    onSuccess: onClose,
  });
  const verb = decision === 'approved' ? 'Approve' : 'Reject';
  return (
    <FormSheet
      title={`${verb} this leave?`}
      subtitle={`${request.applicant.name} · ${formatLeavePeriod(request)}`}
      form={form}
      submitLabel={`${verb} leave`}
      isDestructive={decision === 'rejected'}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="decisionNote"
        label="Comment"
        kind="multiline"
        hint={`Optional. Only ${request.applicant.name} can read it.`}
      />
    </FormSheet>
  );
}

export function DecisionButtons({
  onSelect,
}: {
  onSelect: (decision: LeaveDecision) => void;
}): ReactElement {
  return (
    <Row>
      <Stack fills>
        <Button label="Reject" variant="dangerTinted" onPress={() => onSelect('rejected')} />
      </Stack>
      <Stack fills>
        <Button label="Approve" onPress={() => onSelect('approved')} />
      </Stack>
    </Row>
  );
}

export function CancelLeaveButton({ request }: { request: LeaveRequest }): ReactElement {
  const confirm = useConfirm();
  const cancel = useCommand('cancelLeave', { successMessage: 'Leave cancelled' });

  async function cancelLeave(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Cancel this leave?',
      message: `${request.approver.name} will be told. You can apply for these dates again.`,
      confirmLabel: 'Cancel leave',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) await cancel.execute({ leaveRequestId: request.id });
  }

  return (
    <Button
      label="Cancel request"
      variant="dangerTinted"
      isLoading={cancel.isPending}
      onPress={() => void cancelLeave()}
    />
  );
}
