import { HOME_CARDS, type HomeCardId } from '@sopan/domain/institution/homeCards';
import { type Role, ROLE_LABELS } from '@sopan/domain/people/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { InstitutionLogo } from '../../../components/InstitutionLogo';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useColors } from '../../../theme/ThemeProvider';
import { radii, spacing } from '../../../theme/tokens';

/** The cards that Home draws on the brand gradient. */
const HERO_CARD_IDS: HomeCardId[] = ['programmeAttainment', 'pendingMarks', 'termTrend'];

function PreviewCard({ cardId }: { cardId: HomeCardId }): ReactElement {
  const colors = useColors();
  const { title, width } = HOME_CARDS[cardId];
  const isHero = HERO_CARD_IDS.includes(cardId);
  return (
    <View
      style={[
        styles.card,
        width === 'half' ? styles.half : styles.full,
        isHero
          ? [styles.hero, { backgroundColor: colors.gradient[0] }]
          : { backgroundColor: colors.primary.tint },
      ]}
    >
      <Text
        variant="caption"
        weight="semibold"
        style={{ color: isHero ? colors.onPrimary : colors.primary.text }}
      >
        {title}
      </Text>
    </View>
  );
}

/** A small Home screen with the cards in order. Two successive half-width cards share a row. */
export function HomePreview({
  role,
  cardIds,
}: {
  role: Role;
  cardIds: HomeCardId[];
}): ReactElement {
  const { surface, border } = useColors();
  return (
    <Stack
      gap={spacing.sm}
      style={[styles.phone, { backgroundColor: surface, borderColor: border }]}
    >
      <Row>
        <InstitutionLogo size={22} />
        <Text variant="label">{ROLE_LABELS[role]} Home</Text>
      </Row>
      <Row wraps gap={6} align="stretch">
        {cardIds.map((cardId) => (
          <PreviewCard key={cardId} cardId={cardId} />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  phone: {
    alignSelf: 'center',
    width: 264,
    padding: spacing.md,
    borderWidth: 4,
    borderRadius: radii.sheet,
  },
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 34,
    padding: spacing.sm,
    borderRadius: 10,
  },
  hero: { minHeight: 52 },
  half: { flexBasis: '40%' },
  full: { flexBasis: '100%' },
});
