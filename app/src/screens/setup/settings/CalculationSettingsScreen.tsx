import { calculationSettingsSchema } from '@sopan/domain/institution/schemas';
import { CO_METHOD_LABELS, PO_METHOD_LABELS } from '@sopan/domain/institution/settingsChanges';
import type { CalculationSettings } from '@sopan/domain/institution/types';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import type { Option } from '../../../components/Chip';
import { ChipsField, SwitchField } from '../../../components/form/ChoiceFields';
import { FormScreen } from '../../../components/form/FormScreen';
import { NumberField } from '../../../components/form/NumberField';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { ListRow } from '../../../components/ListRow';
import { Row, Stack } from '../../../components/Stack';
import { useExecuteCommand } from '../../../hooks/useCommand';
import { useSession } from '../../../hooks/useSession';
import type { RouteProps } from '../../../navigation/types';
import { LevelScale } from './LevelScale';
import { type SettingsReview, SettingsReviewSheet } from './SettingsReviewSheet';

const METHOD_HINTS = {
  pooled: "A CO's level comes from all of its questions, in every assessment.",
  weighted: 'A CO gets one level from internal marks and one from the end-term, then a blend.',
  weightedMean: 'The mean of the CO levels, weighted by their mapping strengths.',
  strengthScaled: 'The mean mapping strength × the mean CO level ÷ 3.',
};

function toOptions(labelByValue: Record<string, string>): Option[] {
  return Object.entries(labelByValue).map(([value, label]) => ({ value, label }));
}

export function CalculationSettingsScreen({
  navigation,
}: RouteProps<'CalculationSettings'>): ReactElement {
  const { institution, isModuleEnabled } = useSession();
  const previewSettings = useExecuteCommand('previewSettings');
  const [review, setReview] = useState<SettingsReview | null>(null);
  const form = useSubmitForm<CalculationSettings>({
    schema: calculationSettingsSchema,
    defaultValues: institution.settings,
    // The values stay unsaved until the review sheet saves them.
    onSubmit: async (nextSettings) => {
      const outcome = await previewSettings(nextSettings);
      if (!outcome.isOk) return outcome;
      setReview({
        previousSettings: institution.settings,
        nextSettings,
        previewJobId: outcome.result.jobId,
      });
      return null;
    },
  });
  const { control } = form;
  const [level1Pct, level2Pct, level3Pct, coMethod, poMethod] = useWatch({
    control,
    name: ['level1Pct', 'level2Pct', 'level3Pct', 'coMethod', 'poMethod'],
  });

  return (
    <FormScreen
      title="Thresholds and methods"
      isSurface={false}
      form={form}
      submitLabel="Review changes"
    >
      <Card>
        <ListRow
          icon="speedometer"
          title="CO attainment"
          subtitle="Set by how much of the class meets it."
        />
        <LevelScale level1Pct={level1Pct} level2Pct={level2Pct} level3Pct={level3Pct} />
        <Row wraps align="flex-start">
          {([1, 2, 3] as const).map((level) => (
            <Stack key={level} style={styles.levelField}>
              <NumberField
                control={control}
                name={`level${level}Pct`}
                label={`Level ${level}`}
                suffix="%"
              />
            </Stack>
          ))}
        </Row>
        <NumberField
          control={control}
          name="coThresholdPct"
          label="CO threshold"
          suffix="%"
          hint="A student meets a CO with this share of its marks."
        />
        <ChipsField
          control={control}
          name="coMethod"
          label="CO method"
          options={toOptions(CO_METHOD_LABELS)}
          hint={METHOD_HINTS[coMethod]}
        />
        {(coMethod === 'weighted' || form.formState.errors.internalWeightPct) && (
          <NumberField
            control={control}
            name="internalWeightPct"
            label="Internal weight"
            suffix="%"
            hint="The end-term takes the rest."
          />
        )}
      </Card>
      <Card>
        <ListRow
          icon="ribbon"
          tone="success"
          title="PO attainment"
          subtitle="Set each PO's target in its programme."
          onPress={() => navigation.navigate('Programmes')}
        />
        <ChipsField
          control={control}
          name="poMethod"
          label="PO method"
          options={toOptions(PO_METHOD_LABELS)}
          hint={METHOD_HINTS[poMethod]}
        />
        {isModuleEnabled('accreditation') && (
          <NumberField
            control={control}
            name="directWeightPct"
            label="Direct weight"
            suffix="%"
            hint="In an accreditation pack, marks count this much and surveys take the rest."
          />
        )}
      </Card>
      <Card>
        <ListRow
          icon="pulse"
          tone="warning"
          title="Early warnings"
          subtitle="When a student needs attention."
        />
        {isModuleEnabled('attendance') && (
          <NumberField
            control={control}
            name="minAttendancePct"
            label="Minimum attendance"
            suffix="%"
            hint="Below this, a student is warned and is not eligible."
          />
        )}
        <SwitchField
          control={control}
          name="isPredictionDamped"
          label="Steady forecasts"
          hint="Damps the trend, so that one bad test does not swing a forecast."
        />
      </Card>
      {review && (
        <SettingsReviewSheet
          review={review}
          onSaved={() => form.reset(review.nextSettings)}
          onClose={() => setReview(null)}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ levelField: { flexGrow: 1, flexBasis: 92 } });
