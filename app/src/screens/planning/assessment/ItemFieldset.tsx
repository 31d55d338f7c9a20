import { BLOOM_LABELS, BLOOM_LEVELS, type CourseOutcome } from '@sopan/domain/courses/types';
import type { ItemFields } from '@sopan/domain/planning/schemas';
import type { ReactElement } from 'react';
import { type Control, type FieldValues, type Path, useWatch } from 'react-hook-form';

import { ChipsField } from '../../../components/form/ChoiceFields';
import { NumberField } from '../../../components/form/NumberField';
import { TextField } from '../../../components/form/TextField';
import { Row, Stack } from '../../../components/Stack';
import { spacing } from '../../../theme/tokens';

const BLOOM_OPTIONS = BLOOM_LEVELS.map((level) => ({
  value: level,
  label: `${level} ${BLOOM_LABELS[level]}`,
}));

interface ItemFieldsetProps<Values extends FieldValues> {
  control: Control<Values>;
  /** The path of the item within the form, with its final dot: "items.2.". */
  prefix?: string;
  outcomes: CourseOutcome[];
}

export function ItemFieldset<Values extends FieldValues>({
  control,
  prefix = '',
  outcomes,
}: ItemFieldsetProps<Values>): ReactElement {
  const getName = (fieldName: keyof ItemFields): Path<Values> =>
    `${prefix}${fieldName}` as Path<Values>;
  const coIds: string[] = useWatch({ control, name: getName('coIds') }) ?? [];
  const outcomeHint =
    coIds.length > 1
      ? 'The marks are split equally among them.'
      : (outcomes.find(({ id }) => id === coIds[0])?.statement ?? 'Choose one, or several.');
  return (
    <>
      <Row align="flex-start" gap={spacing.md}>
        <Stack fills>
          <TextField control={control} name={getName('label')} label="Label" autoCorrect={false} />
        </Stack>
        <Stack fills>
          <NumberField
            control={control}
            name={getName('maxMarks')}
            label="Maximum marks"
            isDecimal
          />
        </Stack>
      </Row>
      <ChipsField
        isMultiple
        control={control}
        name={getName('coIds')}
        label="Outcome"
        hint={outcomeHint}
        options={outcomes.map(({ id, code }) => ({ value: id, label: code }))}
      />
      <ChipsField
        control={control}
        name={getName('bloomLevel')}
        label="Bloom level"
        options={BLOOM_OPTIONS}
      />
    </>
  );
}
