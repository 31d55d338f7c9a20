import { type AssessmentItem, BLOOM_LABELS, type CourseOutcome } from '@sopan/domain/courses/types';
import { formatMarks } from '@sopan/domain/numbers';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';

interface ItemHeadingProps {
  item: AssessmentItem;
  outcomes: CourseOutcome[];
  isSelected: boolean;
  width: number;
}

export const ItemHeading = memo(function ItemHeading(props: ItemHeadingProps): ReactElement {
  const { item, outcomes, isSelected, width } = props;
  const coCodes = outcomes.filter(({ id }) => item.coIds.includes(id)).map(({ code }) => code);
  const coText = coCodes.length === 1 ? coCodes[0] : `${coCodes.length} COs`;
  const maxMarks = formatMarks(item.maxMarks);
  return (
    <View
      accessible
      aria-label={`${item.label}, out of ${maxMarks}, ${coCodes.join(', ')}, ${BLOOM_LABELS[item.bloomLevel]}`}
      style={[styles.heading, { width }]}
    >
      <View style={styles.title}>
        <Text
          variant="label"
          weight="bold"
          tone={isSelected ? 'primary' : 'default'}
          numberOfLines={1}
          style={styles.label}
        >
          {item.label}
        </Text>
        <Text variant="caption">{`/${maxMarks}`}</Text>
      </View>
      <Text variant="caption" numberOfLines={1} style={styles.tags}>
        {`${coText} · B${item.bloomLevel}`}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 2 },
  title: { flexDirection: 'row', alignItems: 'baseline', gap: 2, maxWidth: '100%' },
  label: { flexShrink: 1 },
  tags: { fontSize: 11 },
});
