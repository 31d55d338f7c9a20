import {
  formatRating,
  getRatingChange,
  isSatisfactory,
  MIN_SATISFACTORY_RATING,
  type RatingSummary,
} from '@sopan/domain/feedback/summaries';
import { type ItemAverage, MAX_RATING } from '@sopan/domain/feedback/types';
import { getPercentage } from '@sopan/domain/numbers';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { type TargetBar, TargetBars } from '../../components/charts/TargetBars';
import type { IconName } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { TileRow } from '../../components/StatTile';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/tokens';

export function formatRatingChange(change: number): string {
  return `${change > 0 ? '+' : '−'}${Math.abs(change).toFixed(1)}`;
}

function buildBar(item: ItemAverage, previousItems: ItemAverage[]): TargetBar {
  const previousItem = previousItems.find(({ id }) => id === item.id);
  const change = previousItem ? getRatingChange(item.average, previousItem.average) : 0;
  const rating = formatRating(item.average);
  return {
    label: item.label,
    valuePct: getPercentage(item.average, MAX_RATING),
    valueLabel: change === 0 ? rating : `${rating} (${formatRatingChange(change)})`,
    targetPct: (100 * MIN_SATISFACTORY_RATING) / MAX_RATING,
    tone: isSatisfactory(item.average) ? 'success' : 'warning',
  };
}

interface RatingBarsProps {
  items: ItemAverage[];
  /** Adds the change of each item that has the same wording here. */
  previousItems?: ItemAverage[];
}

export function RatingBars({ items, previousItems = [] }: RatingBarsProps): ReactElement {
  return <TargetBars bars={items.map((item) => buildBar(item, previousItems))} />;
}

interface HighlightCardProps {
  title: string;
  icon: IconName;
  tone: Tone;
  items: ItemAverage[];
}

function HighlightCard({ title, icon, tone, items }: HighlightCardProps): ReactElement {
  return (
    <Card gap={spacing.sm}>
      <Row wraps>
        <IconTile icon={icon} tone={tone} size={32} />
        <Text weight="semibold" role="heading">
          {title}
        </Text>
      </Row>
      {items.map(({ id, label, average }) => (
        <Row key={id} accessible aria-label={`${title}: ${label}, ${formatRating(average)}`}>
          <Stack fills>
            <Text variant="secondary">{label}</Text>
          </Stack>
          <Text weight="bold" tone={tone}>
            {formatRating(average)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

export function RatingHighlights({ summary }: { summary: RatingSummary }): ReactElement {
  const { strengths, improvementAreas } = summary;
  const Layout = useIsNarrow() ? Stack : TileRow;
  return (
    <Layout>
      <HighlightCard title="Strengths" icon="thumbs-up" tone="success" items={strengths} />
      {improvementAreas.length > 0 && (
        <HighlightCard title="To improve" icon="bulb" tone="warning" items={improvementAreas} />
      )}
    </Layout>
  );
}
