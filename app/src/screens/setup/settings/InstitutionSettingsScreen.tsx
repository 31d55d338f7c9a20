import { TIME_ZONES } from '@sopan/domain/dates';
import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { SelectField } from '../../../components/form/ChoiceFields';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { InstitutionLogo } from '../../../components/InstitutionLogo';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useCommand } from '../../../hooks/useCommand';
import { useFiles } from '../../../hooks/useFiles';
import { useSession } from '../../../hooks/useSession';
import type { RouteProps } from '../../../navigation/types';
import { spacing } from '../../../theme/tokens';
import { BrandColorField } from './BrandColorField';

const TIME_ZONE_OPTIONS = Object.entries(TIME_ZONES).map(([value, { label }]) => ({
  value,
  label,
}));

function LogoPicker(): ReactElement {
  const hasLogo = useSession().institution.logoPath !== null;
  const { pickLogo } = useFiles();
  const saveLogo = useCommand('saveLogo', { successMessage: 'Logo saved' });
  const removeLogo = useCommand('removeLogo', { successMessage: 'Logo removed' });

  async function chooseLogo(): Promise<void> {
    const file = await pickLogo();
    if (file) await saveLogo.execute({ file });
  }

  return (
    <Row gap={spacing.lg}>
      <InstitutionLogo size={72} />
      <Stack fills gap={spacing.xs}>
        <Row wraps>
          <Button
            isPill
            variant="tinted"
            icon="image"
            label={hasLogo ? 'Change logo' : 'Add a logo'}
            isLoading={saveLogo.isPending}
            onPress={() => void chooseLogo()}
          />
          {hasLogo && (
            <Button
              variant="link"
              label="Remove"
              accessibilityLabel="Remove logo"
              isLoading={removeLogo.isPending}
              onPress={() => void removeLogo.execute({})}
            />
          )}
        </Row>
        <Text variant="caption">Shown on Home, receipts and reports.</Text>
      </Stack>
    </Row>
  );
}

export function InstitutionSettingsScreen({
  navigation,
}: RouteProps<'InstitutionSettings'>): ReactElement {
  const { institution } = useSession();
  const { coThresholdPct, level3Pct, level2Pct, level1Pct } = institution.settings;
  const form = useCommandForm('saveInstitutionProfile', {
    defaultValues: pick(institution, ['name', 'brandColor', 'timeZone']),
    successMessage: 'College saved',
    onSuccess: () => navigation.goBack(),
  });
  return (
    <FormScreen title="Your college" form={form} submitLabel="Save">
      <LogoPicker />
      <TextField control={form.control} name="name" label="College name" kind="name" />
      <BrandColorField control={form.control} />
      <SelectField
        control={form.control}
        name="timeZone"
        label="Time zone"
        hint="Decides when a day ends for attendance and dues."
        options={TIME_ZONE_OPTIONS}
      />
      <RowGroup>
        <ListRow
          icon="options"
          tone="success"
          title="Thresholds and methods"
          subtitle={`CO threshold ${coThresholdPct}% · levels ${level3Pct}/${level2Pct}/${level1Pct}`}
          onPress={() => navigation.navigate('CalculationSettings')}
        />
      </RowGroup>
    </FormScreen>
  );
}
