import type { ActionDraft, actionFieldsSchema } from '@sopan/domain/actions/commands';
import { type ReactElement, useEffect } from 'react';
import type { InferType } from 'yup';

import { Banner } from '../../components/Banner';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import type { SubmitForm } from '../../components/form/useSubmitForm';
import { Skeleton } from '../../components/Skeleton';
import type { CommandQuery } from '../../hooks/useCommandQuery';
import { useSession } from '../../hooks/useSession';
import { OwnerField } from './OwnerField';

const OWNER_SKELETON_HEIGHT = 140;

export type ActionFields = InferType<typeof actionFieldsSchema>;

interface ActionFieldsetProps {
  form: SubmitForm<ActionFields>;
  draft: CommandQuery<ActionDraft>;
}

export function ActionFieldset({
  form,
  draft: { outcome, retry },
}: ActionFieldsetProps): ReactElement {
  const { today } = useSession();
  const { control, getValues, setValue } = form;
  const suggestedOwnerId = outcome?.isOk ? outcome.result.ownerCandidates[0]?.id : undefined;
  useEffect(() => {
    if (suggestedOwnerId && !getValues('ownerId')) setValue('ownerId', suggestedOwnerId);
  }, [suggestedOwnerId, getValues, setValue]);

  return (
    <>
      <TextField
        control={control}
        name="title"
        label="What will be done"
        placeholder="Weekly practice on trees and graphs"
      />
      <TextField
        control={control}
        name="description"
        label="Details"
        kind="multiline"
        hint="Optional"
      />
      <DateField control={control} name="dueDate" label="Due date" minimumDate={today} />
      {outcome === null && <Skeleton height={OWNER_SKELETON_HEIGHT} />}
      {outcome?.isOk && (
        <OwnerField control={control} candidates={outcome.result.ownerCandidates} />
      )}
      {outcome?.isOk === false && (
        <Banner
          tone="warning"
          title="Owners didn't load"
          message={outcome.failure.message}
          action={{ label: 'Try again', onPress: retry }}
        />
      )}
    </>
  );
}
