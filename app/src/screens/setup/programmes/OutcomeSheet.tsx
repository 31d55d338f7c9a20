import { getNextOutcomeCode } from '@sopan/domain/institution/programmeOutcomes';
import {
  DEFAULT_PO_TARGET,
  type Programme,
  type ProgrammeOutcome,
} from '@sopan/domain/institution/types';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { FormSheet } from '../../../components/form/FormSheet';
import { NumberField } from '../../../components/form/NumberField';
import { TextField } from '../../../components/form/TextField';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { Row, Stack } from '../../../components/Stack';
import { useCommand } from '../../../hooks/useCommand';
import { spacing } from '../../../theme/tokens';
import { useConfirmDeletion } from '../useConfirmDeletion';

export interface EditedOutcome {
  kind: ProgrammeOutcome['kind'];
  /** Omitted for a new outcome. */
  outcome?: ProgrammeOutcome;
}

interface OutcomeSheetProps extends EditedOutcome {
  programme: Programme;
  onClose: () => void;
}

export function OutcomeSheet({
  programme,
  kind,
  outcome,
  onClose,
}: OutcomeSheetProps): ReactElement {
  const programmeId = programme.id;
  const confirmDeletion = useConfirmDeletion();
  const previewDeletion = useCommand('previewProgrammeOutcomeDeletion');
  const deleteOutcome = useCommand('deleteProgrammeOutcome', { successMessage: 'Outcome deleted' });
  const form = useCommandForm('saveProgrammeOutcome', {
    defaultValues: {
      programmeId,
      outcomeId: outcome?.id ?? null,
      kind,
      code: outcome?.code ?? getNextOutcomeCode(programme.outcomes, kind),
      statement: outcome?.statement ?? '',
      target: outcome?.target ?? DEFAULT_PO_TARGET,
    },
    successMessage: 'Outcome saved',
    onSuccess: onClose,
  });

  async function requestDeletion({ id: outcomeId, code }: ProgrammeOutcome): Promise<void> {
    if (!(await confirmDeletion(code, await previewDeletion.execute({ programmeId, outcomeId }))))
      return;
    if ((await deleteOutcome.execute({ programmeId, outcomeId })).isOk) onClose();
  }

  return (
    <FormSheet
      title={outcome ? `Edit ${outcome.code}` : `New ${kind.toUpperCase()}`}
      subtitle={programme.name}
      form={form}
      submitLabel="Save outcome"
      onClose={onClose}
      footer={
        outcome && (
          <Button
            label={`Delete ${outcome.code}`}
            variant="dangerTinted"
            isLoading={previewDeletion.isPending || deleteOutcome.isPending}
            onPress={() => void requestDeletion(outcome)}
          />
        )
      }
    >
      <TextField
        control={form.control}
        name="statement"
        label="Statement"
        kind="multiline"
        placeholder="What a graduate is able to do"
      />
      <Row gap={spacing.md} align="flex-start">
        <Stack fills>
          <TextField control={form.control} name="code" label="Code" kind="code" />
        </Stack>
        <Stack fills>
          <NumberField
            control={form.control}
            name="target"
            label="Target"
            suffix="of 3"
            isDecimal
          />
        </Stack>
      </Row>
    </FormSheet>
  );
}
