import type { ActionDraft, actionFieldsSchema } from '@sopan/domain/actions/commands';
import { type ReactElement, useEffect } from 'react';
import type { InferType } from 'yup';

import { CommandLoaded } from '../../components/CommandLoaded';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import type { SubmitForm } from '../../components/form/useSubmitForm';
import type { CommandReadResult } from '../../hooks/useCommandResult';
import { useSession } from '../../hooks/useSession';
import { OwnerField } from './OwnerField';

export type ActionFields = InferType<typeof actionFieldsSchema>;

interface ActionFieldsetProps {
  form: SubmitForm<ActionFields>;
  draft: CommandReadResult<ActionDraft>;
}

export function ActionFieldset({ form, draft }: ActionFieldsetProps): ReactElement {
  const { today } = useSession();
  const { control, getValues, setValue } = form;
  const suggestedOwnerId = draft.data?.ownerCandidates[0]?.id;
  useEffect(() => {
    if (suggestedOwnerId && !getValues('ownerId')) setValue('ownerId', suggestedOwnerId);
  }, [suggestedOwnerId, getValues, setValue]);

  return (
    <>
      <TextField
        control={control}
        name="title"
        label="What will be done"
        placeholder="Weekly practice class"
      />
      <TextField control={control} name="description" label="Details (optional)" kind="multiline" />
      <DateField control={control} name="dueDate" label="Due date" minimumDate={today} />
      <CommandLoaded result={draft} isCompact>
        {({ ownerCandidates }) => <OwnerField control={control} candidates={ownerCandidates} />}
      </CommandLoaded>
    </>
  );
}
