import { formatPercentage, getPercentage } from '@sopan/domain/numbers';
import { formatCount } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { ProgressRing } from '../../components/ProgressRing';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

interface RatingProgressHeroProps {
  noun: 'course' | 'student';
  ratedCount: number;
  totalCount: number;
  message: string;
  /** Opens the first one that is not rated. */
  onContinue: () => void;
}

export function RatingProgressHero({
  noun,
  ratedCount,
  totalCount,
  message,
  onContinue,
}: RatingProgressHeroProps): ReactElement {
  const remainingCount = totalCount - ratedCount;
  const ratedPct = getPercentage(ratedCount, totalCount) ?? 0;
  return (
    <HeroCard>
      <Row gap={spacing.lg}>
        <ProgressRing size={76} valuePct={ratedPct} label={formatPercentage(ratedPct)} />
        <Stack fills gap={spacing.xs}>
          <Text variant="section">
            {remainingCount > 0
              ? `${formatCount(remainingCount, noun)} to rate`
              : `Every ${noun} is rated`}
          </Text>
          <Text variant="secondary">{message}</Text>
        </Stack>
      </Row>
      {remainingCount > 0 && (
        <Button
          label={ratedCount > 0 ? 'Continue' : 'Start'}
          trailingIcon="arrow-forward"
          onPress={onContinue}
        />
      )}
    </HeroCard>
  );
}
