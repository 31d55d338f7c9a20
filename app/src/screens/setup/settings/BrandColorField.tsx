import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { BRAND_COLOR_PATTERN } from '@sopan/domain/institution/schemas';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { HeroCard } from '../../../components/Card';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { TextField } from '../../../components/form/TextField';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { BRAND_PRESETS } from '../../../theme/brandPresets';
import { ThemeProvider, useColors } from '../../../theme/ThemeProvider';
import { MIN_TARGET_SIZE, radii, spacing } from '../../../theme/tokens';

interface SwatchProps {
  name: string;
  isSelected: boolean;
  onPress: () => void;
}

function Swatch({ name, isSelected, onPress }: SwatchProps): ReactElement {
  const { gradient, onPrimary } = useColors();
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.swatchCell}
    >
      <View style={[styles.swatch, { backgroundColor: gradient[0] }]}>
        {isSelected && <Icon name="checkmark" size={22} color={onPrimary} />}
      </View>
    </Touchable>
  );
}

function ThemePreview({ title }: { title: string }): ReactElement {
  const { background, border } = useColors();
  return (
    <Stack
      fills
      accessible
      aria-label={`${title} preview`}
      gap={spacing.sm}
      style={[styles.preview, { backgroundColor: background, borderColor: border }]}
    >
      <HeroCard>
        <Text variant="section">{title}</Text>
        <ProgressBar valuePct={70} />
      </HeroCard>
      <Row wraps>
        <IconTile icon="book" size={32} isFilled />
        <Badge label="Courses" tone="primary" />
      </Row>
    </Stack>
  );
}

export function BrandColorField({
  control,
}: {
  control: Control<CommandInput<'saveInstitutionProfile'>>;
}): ReactElement {
  const { value, onChange } = useController({ control, name: 'brandColor' }).field;
  const typedColor = value?.trim().toUpperCase() ?? null;
  const previewColor =
    typedColor !== null && BRAND_COLOR_PATTERN.test(typedColor) ? typedColor : null;
  return (
    <>
      <FieldFrame label="Colour" hint="Shades are adjusted so that text stays easy to read.">
        <Row wraps gap={0} role="radiogroup">
          {BRAND_PRESETS.map(({ name, color }) => (
            <ThemeProvider key={name} brandColor={color}>
              <Swatch
                name={name}
                isSelected={color === typedColor}
                onPress={() => onChange(color)}
              />
            </ThemeProvider>
          ))}
        </Row>
        <Row align="stretch">
          <ThemeProvider brandColor={previewColor} scheme="light">
            <ThemePreview title="Light" />
          </ThemeProvider>
          <ThemeProvider brandColor={previewColor} scheme="dark">
            <ThemePreview title="Dark" />
          </ThemeProvider>
        </Row>
      </FieldFrame>
      <TextField
        control={control}
        name="brandColor"
        label="Or your own colour code"
        kind="code"
        placeholder="#RRGGBB"
        maxLength={7}
        isNullable
      />
    </>
  );
}

const styles = StyleSheet.create({
  swatchCell: { width: '20%', alignItems: 'center', paddingBottom: spacing.sm },
  swatch: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  preview: { padding: spacing.sm, borderWidth: 1, borderRadius: radii.sheet },
});
