import type { ReactElement } from 'react';

import { spacing } from '../theme/tokens';
import { HeroCard } from './Card';
import { ProgressRing } from './ProgressRing';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface CompletenessHeroProps {
  completePct: number;
  title: string;
  message: string;
}

export function CompletenessHero({
  completePct,
  title,
  message,
}: CompletenessHeroProps): ReactElement {
  return (
    <HeroCard>
      <Row gap={spacing.lg}>
        <ProgressRing valuePct={completePct} label={`${completePct}%`} size={76} />
        <Stack fills gap={2}>
          <Text variant="section">{title}</Text>
          <Text variant="secondary">{message}</Text>
        </Stack>
      </Row>
    </HeroCard>
  );
}
