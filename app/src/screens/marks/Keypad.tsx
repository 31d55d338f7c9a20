import type { AssessmentItem } from '@sopan/domain/courses/types';
import { formatMarks } from '@sopan/domain/numbers';
import type { Direction, KeypadKey } from '@sopan/domain/records/marksEntry';
import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useColors } from '../../theme/ThemeProvider';
import { MIN_TARGET_SIZE, radii, spacing } from '../../theme/tokens';

const KEY_COLUMNS: KeypadKey[][] = [
  ['1', '4', '7', '.'],
  ['2', '5', '8', '0'],
  ['3', '6', '9', 'blank'],
  ['backspace', 'absent', 'next'],
];
const WORD_LABELS: Partial<Record<KeypadKey, string>> = {
  blank: 'Blank',
  absent: 'Absent',
  next: 'Next',
};
const SPOKEN_LABELS = { ...WORD_LABELS, '.': 'Decimal point', backspace: 'Delete' };
const KEY_GAP = 6;
const TALL_KEY_HEIGHT = 50;
const MIN_TALL_WINDOW_HEIGHT = 760;
const MIN_WIDE_WINDOW_WIDTH = 350;

interface KeyProps {
  keyName: KeypadKey;
  height: number;
  onKey: (key: KeypadKey) => void;
}

function Key({ keyName, height, onKey }: KeyProps): ReactElement {
  const colors = useColors();
  const isNext = keyName === 'next';
  const word = WORD_LABELS[keyName];
  return (
    <Touchable
      aria-label={SPOKEN_LABELS[keyName] ?? keyName}
      onPress={() => onKey(keyName)}
      style={[
        styles.key,
        { height: isNext ? 2 * height + KEY_GAP : height },
        { backgroundColor: isNext ? colors.primary.fill : colors.muted },
      ]}
    >
      {keyName === 'backspace' ? (
        <Icon name="backspace-outline" size={22} />
      ) : (
        <Text
          variant={word ? 'body' : 'figure'}
          weight="semibold"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
          style={isNext && { color: colors.onPrimary }}
        >
          {word ?? keyName}
        </Text>
      )}
    </Touchable>
  );
}

interface DirectionToggleProps {
  direction: Direction;
  onChange: (direction: Direction) => void;
}

/** Only an arrow on a narrow phone, to leave room for the student's name. */
function DirectionToggle({ direction, onChange }: DirectionToggleProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isAcross = direction === 'across';
  const icon = isAcross ? 'arrow-forward' : 'arrow-down';
  const label = `Next moves ${direction}`;
  const onPress = (): void => onChange(isAcross ? 'down' : 'across');
  return width / fontScale < MIN_WIDE_WINDOW_WIDTH ? (
    <IconButton icon={icon} label={label} onPress={onPress} />
  ) : (
    <Chip
      label={isAcross ? 'Across' : 'Down'}
      icon={icon}
      accessibilityLabel={label}
      onPress={onPress}
    />
  );
}

interface KeypadProps {
  studentName: string;
  item: AssessmentItem;
  errorMessage: string | null;
  direction: Direction;
  onChangeDirection?: (direction: Direction) => void;
  onKey: (key: KeypadKey) => void;
  onUndo?: () => void;
  onHide: () => void;
}

export function Keypad(props: KeypadProps): ReactElement {
  const { studentName, item, errorMessage, direction, onChangeDirection, onKey, onUndo } = props;
  useAnnouncement(errorMessage ?? `${studentName}, ${item.label}`);
  const { surface, border } = useColors();
  const paddingBottom = Math.max(useBottomInset(), spacing.sm);
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  return (
    <View style={[styles.keypad, { backgroundColor: surface, borderColor: border, paddingBottom }]}>
      <Row gap={0} style={styles.bar}>
        <Stack fills gap={0} aria-live="polite">
          {errorMessage ? (
            <Text role="alert" variant="label" tone="danger" numberOfLines={2}>
              {errorMessage}
            </Text>
          ) : (
            <>
              <Text variant="rowTitle" numberOfLines={1}>
                {studentName}
              </Text>
              <Text variant="secondary" numberOfLines={1}>
                {`${item.label} out of ${formatMarks(item.maxMarks)}`}
              </Text>
            </>
          )}
        </Stack>
        {onChangeDirection && !errorMessage && (
          <DirectionToggle direction={direction} onChange={onChangeDirection} />
        )}
        <IconButton
          icon="arrow-undo-outline"
          label="Undo"
          isDisabled={!onUndo}
          onPress={onUndo ?? noop}
        />
        <IconButton icon="chevron-down" label="Hide the keypad" onPress={props.onHide} />
      </Row>
      <Row gap={KEY_GAP} align="flex-start" style={styles.keys}>
        {KEY_COLUMNS.map((column) => (
          <Stack key={column[0]} fills gap={KEY_GAP}>
            {column.map((keyName) => (
              <Key
                key={keyName}
                keyName={keyName}
                height={isTall ? TALL_KEY_HEIGHT : MIN_TARGET_SIZE}
                onKey={onKey}
              />
            ))}
          </Stack>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { borderTopWidth: 1 },
  bar: { minHeight: 54, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  keys: { paddingHorizontal: spacing.lg },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.input },
});
