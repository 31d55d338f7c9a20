import type { ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';

import { SelectField } from '../../components/form/ChoiceFields';
import { TextField } from '../../components/form/TextField';
import { Row, Stack } from '../../components/Stack';
import { useProgrammes } from '../../hooks/useProgrammes';
import { spacing } from '../../theme/tokens';

interface PlacementFieldsProps<Values extends FieldValues> {
  control: Control<Values>;
  /** The path of the object that holds `programmeId`, `batch` and `section`, with its dot. */
  namePrefix?: string;
}

/** A student's programme, batch and section. */
export function PlacementFields<Values extends FieldValues>({
  control,
  namePrefix = '',
}: PlacementFieldsProps<Values>): ReactElement {
  const { data: programmes = [] } = useProgrammes();
  const getName = (fieldName: string): Path<Values> => `${namePrefix}${fieldName}` as Path<Values>;
  return (
    <>
      <SelectField
        control={control}
        name={getName('programmeId')}
        label="Programme"
        options={programmes.map(({ id, name, code }) => ({
          value: id,
          label: name,
          description: code,
        }))}
        emptyMessage="Add a programme in College, Programmes first."
      />
      <Row align="flex-start" gap={spacing.md}>
        <Stack fills>
          <TextField
            control={control}
            name={getName('batch')}
            label="Batch"
            hint="Such as 2025"
            kind="name"
            isNullable
          />
        </Stack>
        <Stack fills>
          <TextField
            control={control}
            name={getName('section')}
            label="Section"
            hint="Such as A"
            kind="code"
            isNullable
          />
        </Stack>
      </Row>
    </>
  );
}
