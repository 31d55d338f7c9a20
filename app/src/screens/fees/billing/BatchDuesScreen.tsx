import type { BatchDuesPreview } from '@sopan/domain/fees/commands';
import { formatRupees } from '@sopan/domain/fees/money';
import { type BatchDuesInput, type DuesPlan, duesPlanSchema } from '@sopan/domain/fees/schemas';
import { listBatches } from '@sopan/domain/people/cohorts';
import { formatCount } from '@sopan/domain/text';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../../components/Banner';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { HeroCard } from '../../../components/Card';
import { ChipGroup } from '../../../components/Chip';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { FormScreen } from '../../../components/form/FormScreen';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { Metric } from '../../../components/Metric';
import { ProgrammeFilter } from '../../../components/ProgrammeFilter';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useCohorts } from '../../../hooks/useCohorts';
import { useCommand, useExecuteCommand } from '../../../hooks/useCommand';
import { useSession } from '../../../hooks/useSession';
import { DuesJobScreen } from './DuesJobScreen';
import { DuesPlanFields, getDefaultPlan } from './DuesPlanFields';

const TITLE = 'Bill a batch';

interface Review {
  input: BatchDuesInput;
  preview: BatchDuesPreview;
}

interface ReviewSheetProps extends Review {
  onStart: (jobId: string) => void;
  onClose: () => void;
}

function ReviewSheet({ input, preview, onStart, onClose }: ReviewSheetProps): ReactElement {
  const { execute, isPending, failure } = useCommand('createBatchDues', {
    showsFailureToast: false,
  });
  const { studentCount, dueCount, totalPaise, existingDueCount, rebilledStudentCount } = preview;

  async function createDues(): Promise<void> {
    const outcome = await execute(input);
    if (outcome.isOk) onStart(outcome.result.jobId);
  }

  return (
    <BottomSheet
      title="Check before billing"
      onClose={onClose}
      footer={
        <Button
          label={`Add ${formatCount(dueCount, 'due')}`}
          isDisabled={dueCount === 0}
          isLoading={isPending}
          onPress={() => void createDues()}
        />
      }
    >
      <Stack>
        <HeroCard>
          <Metric label="To be billed" value={formatRupees(totalPaise)} />
          <Text>{`${formatCount(dueCount, 'due')} · ${formatCount(studentCount, 'student')} in this batch`}</Text>
        </HeroCard>
        {studentCount === 0 && (
          <Banner tone="warning" message="No student is in this programme and batch." />
        )}
        {existingDueCount > 0 && (
          <Banner
            message={`${formatCount(existingDueCount, 'due')} already billed for the same date will stay unchanged.`}
          />
        )}
        {rebilledStudentCount > 0 && (
          <Banner
            tone="warning"
            message={`${formatCount(rebilledStudentCount, 'student has', 'students have')} this fee on another date this year. The new dues come on top of it.`}
          />
        )}
        {failure && <Banner tone="danger" message={failure.message} />}
      </Stack>
    </BottomSheet>
  );
}

function BatchDuesForm({ onStart }: Pick<ReviewSheetProps, 'onStart'>): ReactElement {
  const { today } = useSession();
  const previewDues = useExecuteCommand('previewBatchDues');
  const [programmeId, setProgrammeId] = useState<string | null>(null);
  const [batch, setBatch] = useState<string | null>(null);
  const [review, setReview] = useState<Review | null>(null);
  const { data: cohorts = [] } = useCohorts(programmeId ?? undefined);
  const batchOptions = listBatches(cohorts).map((item) => ({
    value: item.batch,
    label: item.batch,
  }));
  const form = useSubmitForm<DuesPlan>({
    schema: duesPlanSchema,
    defaultValues: getDefaultPlan(today),
    onSubmit: async (plan) => {
      const input = { ...plan, programmeId, batch };
      const outcome = await previewDues(input);
      if (!outcome.isOk) return outcome;
      // A preview saves nothing, so the form stays unsaved.
      setReview({ input, preview: outcome.result });
      return null;
    },
  });

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Preview dues">
      <FieldFrame label="Programme">
        <ProgrammeFilter
          programmeId={programmeId}
          onChange={(id) => {
            setProgrammeId(id);
            setBatch(null);
          }}
        />
      </FieldFrame>
      <FieldFrame label="Batch">
        <ChipGroup
          options={[{ value: null, label: 'All batches' }, ...batchOptions]}
          value={batch}
          onChange={setBatch}
        />
      </FieldFrame>
      <DuesPlanFields form={form} />
      {review && <ReviewSheet {...review} onStart={onStart} onClose={() => setReview(null)} />}
    </FormScreen>
  );
}

export function BatchDuesScreen(): ReactElement {
  const [jobId, setJobId] = useState<string | null>(null);
  return jobId === null ? (
    <BatchDuesForm onStart={setJobId} />
  ) : (
    <DuesJobScreen title={TITLE} jobId={jobId} />
  );
}
