import { MAX_RATING, RATING_VALUES } from '@sopan/domain/feedback/types';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../hooks/useServices';
import { useColors } from '../../theme/ThemeProvider';
import { MIN_TARGET_SIZE, radii } from '../../theme/tokens';

interface RatingScaleProps {
  /** The question's short name, for screen readers. */
  label: string;
  /** The meaning of each rating, from 1 to 5. */
  ratingLabels: readonly string[];
  value: number | undefined;
  onSelect: (rating: number) => void;
}

export function RatingScale({
  label,
  ratingLabels,
  value,
  onSelect,
}: RatingScaleProps): ReactElement {
  const colors = useColors();
  const { playHaptic } = useServices();
  return (
    <Row role="radiogroup">
      {RATING_VALUES.map((rating) => {
        const isSelected = rating === value;
        return (
          <Touchable
            key={rating}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${label}: ${rating} of ${MAX_RATING}, ${ratingLabels[rating - 1]}`}
            style={[
              styles.step,
              { backgroundColor: isSelected ? colors.primary.fill : colors.muted },
            ]}
            onPress={() => {
              playHaptic('selection');
              onSelect(rating);
            }}
          >
            <Text variant="rowTitle" style={isSelected && { color: colors.onPrimary }}>
              {rating}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
});
