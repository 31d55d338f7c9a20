import { formatFigure, getFigureChange } from '@sopan/domain/actions/figures';
import type { ActionFigure } from '@sopan/domain/actions/types';
import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useCommandResult } from '../../hooks/useCommandResult';
import { spacing } from '../../theme/tokens';

const FIGURE_HEIGHT = 44;

function Figure({ caption, figure }: { caption: string; figure: ActionFigure }): ReactElement {
  return (
    <Stack accessible gap={2}>
      <Text variant="caption">{caption}</Text>
      {figure.value === null ? (
        <Text tone="neutral">Not enough data</Text>
      ) : (
        <Text variant="figure">{formatFigure(figure)}</Text>
      )}
    </Stack>
  );
}

function ChangeBadge({ change }: { change: number | null }): ReactElement | null {
  if (change === null) return null;
  if (change === 0) return <Badge label="No change" tone="neutral" />;
  return change > 0 ? (
    <Badge icon="trending-up" label={`+${change}`} tone="success" />
  ) : (
    <Badge icon="trending-down" label={`−${-change}`} tone="danger" />
  );
}

interface FigureComparisonProps {
  actionId: string;
  openingFigure: ActionFigure;
}

export function FigureComparison({ actionId, openingFigure }: FigureComparisonProps): ReactElement {
  const { status, data: currentFigure, retry } = useCommandResult('getActionFigure', { actionId });
  return (
    <Card>
      <Row gap={spacing.md} justify="space-between">
        <Stack fills>
          <Figure caption={`${openingFigure.label} when opened`} figure={openingFigure} />
        </Stack>
        <Icon name="arrow-forward" size={18} tone="neutral" />
        <Stack fills>
          {status === 'loading' && <Skeleton height={FIGURE_HEIGHT} />}
          {status === 'offline' && <Text tone="neutral">Today’s needs a connection</Text>}
          {status === 'error' && (
            <Button variant="link" icon="refresh" label="Load today’s" onPress={retry} />
          )}
          {currentFigure && (
            <Row wraps justify="space-between">
              <Figure caption="Now" figure={currentFigure} />
              <ChangeBadge change={getFigureChange(openingFigure, currentFigure)} />
            </Row>
          )}
        </Stack>
      </Row>
    </Card>
  );
}
