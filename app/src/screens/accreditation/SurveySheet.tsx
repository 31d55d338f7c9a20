import { TileRow } from '../../components/StatTile';
import { chunk } from 'es-toolkit';
import { formatBatch } from '@sopan/domain/accreditation/scopes';
import {
  type OutcomeSurvey,
  type PackScope,
  SURVEY_KIND_LABELS,
  SURVEY_KINDS,
} from '@sopan/domain/accreditation/types';
import type { Programme } from '@sopan/domain/institution/types';
import { listBatches } from '@sopan/domain/people/cohorts';
import type { ReactElement } from 'react';

import { DeleteButton } from '../../components/DeleteButton';
import { ChipsField, SelectField } from '../../components/form/ChoiceFields';
import { FormSheet } from '../../components/form/FormSheet';
import { NumberField } from '../../components/form/NumberField';
import { useCommandForm } from '../../components/form/useCommandForm';
import { SectionHeader } from '../../components/SectionHeader';
import { useCohorts } from '../../hooks/useCohorts';
import { useSession } from '../../hooks/useSession';

const DEFAULT_MAX_RATING = 5;
const KIND_OPTIONS = SURVEY_KINDS.map((value) => ({ value, label: SURVEY_KIND_LABELS[value] }));

interface SurveySheetProps {
  programme: Programme;
  survey: OutcomeSurvey | null;
  defaultPeriod: PackScope;
  onClose: () => void;
}

export function SurveySheet({
  programme,
  survey,
  defaultPeriod,
  onClose,
}: SurveySheetProps): ReactElement {
  const { terms, currentTerm } = useSession();
  const { data: cohorts = [] } = useCohorts(programme.id);
  const { termId, batch } = survey ?? defaultPeriod;
  const form = useCommandForm('saveSurvey', {
    defaultValues: {
      surveyId: survey?.id ?? null,
      programmeId: programme.id,
      kind: survey?.kind ?? 'exit',
      termId: termId ?? currentTerm?.id,
      batch,
      responseCount: survey?.responseCount,
      maxRating: survey?.maxRating ?? DEFAULT_MAX_RATING,
      averageByPoId: Object.fromEntries(
        programme.outcomes.map(({ id }) => [id, survey?.averageByPoId[id] ?? null]),
      ),
    },
    successMessage: 'Survey saved',
    onSuccess: onClose,
  });
  const { control } = form;
  const batchOptions = listBatches(cohorts).map((entry) => ({
    value: entry.batch,
    label: formatBatch(entry.batch),
  }));

  return (
    <FormSheet
      title={survey ? 'Edit survey' : 'New survey'}
      form={form}
      submitLabel="Save survey"
      onClose={onClose}
    >
      <ChipsField control={control} name="kind" label="Kind" options={KIND_OPTIONS} />
      <SelectField
        control={control}
        name="termId"
        label="Term"
        options={terms.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <SelectField
        control={control}
        name="batch"
        label="Batch"
        options={[{ value: null, label: 'No particular batch' }, ...batchOptions]}
      />
      <TileRow>
        <NumberField control={control} name="responseCount" label="Responses" />
        <NumberField control={control} name="maxRating" label="Rated out of" />
      </TileRow>
      <SectionHeader title="Average rating" subtitle="Leave out what the survey did not ask." />
      {chunk(programme.outcomes, 2).map((pair, index) => (
        <TileRow key={index}>
          {pair.map(({ id, code, statement }) => (
            <NumberField
              key={id}
              control={control}
              name={`averageByPoId.${id}`}
              label={code}
              hint={statement}
              isDecimal
            />
          ))}
        </TileRow>
      ))}
      {survey && (
        <DeleteButton
          label="Delete survey"
          warning="Its results leave future packs. Packs already generated keep them."
          commandName="deleteSurvey"
          input={{ surveyId: survey.id }}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}
