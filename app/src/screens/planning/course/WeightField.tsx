import { roundTo } from '@sopan/domain/numbers';
import { MAX_TOTAL_WEIGHT_PCT } from '@sopan/domain/planning/schemas';
import type { ReactElement } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';

import { NumberField } from '../../../components/form/NumberField';
import type { FieldProps } from '../../../components/form/useFormField';
import { ProgressBar } from '../../../components/ProgressBar';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/tokens';
import { formatWeight } from '../planText';

interface WeightFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** The course's total without this field. */
  otherWeightPct: number;
}

/** A weight with the course's running total. */
export function WeightField<Values extends FieldValues>({
  otherWeightPct,
  ...fieldProps
}: WeightFieldProps<Values>): ReactElement {
  const weightPct = Number(useWatch({ control: fieldProps.control, name: fieldProps.name })) || 0;
  const totalPct = otherWeightPct + weightPct;
  const remainingPct = roundTo(MAX_TOTAL_WEIGHT_PCT - totalPct, 2);
  const isOver = remainingPct < 0;
  return (
    <Stack gap={spacing.sm}>
      <NumberField {...fieldProps} isDecimal suffix="%" />
      <ProgressBar
        valuePct={Math.min(totalPct, MAX_TOTAL_WEIGHT_PCT)}
        tone={isOver ? 'danger' : 'primary'}
      />
      <Text variant="caption" tone={isOver ? 'danger' : 'neutral'}>
        {`Course total ${formatWeight(totalPct)} · ${formatWeight(Math.abs(remainingPct))} ${isOver ? 'too much' : 'left'}`}
      </Text>
    </Stack>
  );
}
