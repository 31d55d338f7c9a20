import { formatCount } from '@sopan/domain/text';
import {
  describeCheck,
  describeFigure,
  listRemedies,
} from '@sopan/domain/eligibility/describeChecks';
import {
  CUSTOM_METRIC_LABELS,
  type MinimumCheck,
  type RuleCheck,
} from '@sopan/domain/eligibility/types';
import { isAtLeast } from '@sopan/domain/numbers';
import type { ReactElement, ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

const CHECK_ICONS: Record<RuleCheck['kind'], IconName> = {
  attendance: 'calendar',
  dues: 'wallet',
  custom: 'ribbon',
};

function FigureBars({
  check: { figures, minimumPct, metric },
}: {
  check: MinimumCheck;
}): ReactNode {
  return figures.map((figure, index) => (
    <Stack key={index} gap={6}>
      <Row wraps justify="space-between">
        <Text weight="semibold">{describeFigure(figure, minimumPct)}</Text>
        <Text variant="secondary">
          {figure.attendance
            ? `${figure.attendance.presentCount} of ${formatCount(figure.attendance.sessionCount, 'class', 'classes')}`
            : CUSTOM_METRIC_LABELS[metric]}
        </Text>
      </Row>
      <ProgressBar
        valuePct={figure.valuePct}
        targetPct={minimumPct}
        tone={isAtLeast(figure.valuePct, minimumPct) ? 'success' : 'danger'}
      />
    </Stack>
  ));
}

interface CheckCardProps {
  check: RuleCheck;
  /** False once the term is closed or the college has decided. */
  showsRemedies: boolean;
  children?: ReactNode;
}

export function CheckCard({ check, showsRemedies, children }: CheckCardProps): ReactElement {
  const tone = check.isMet ? 'success' : 'danger';
  const remedies = showsRemedies ? listRemedies(check) : [];
  const hasFigures = check.kind !== 'dues' && check.figures.length > 0;
  return (
    <Card>
      <ListRow
        icon={CHECK_ICONS[check.kind]}
        tone={tone}
        title={check.name}
        subtitle={hasFigures ? `The minimum is ${check.minimumPct}%` : describeCheck(check)}
        trailing={<Badge tone={tone} label={check.isMet ? 'Met' : 'Not met'} />}
      />
      {hasFigures && <FigureBars check={check} />}
      {remedies.length > 0 && (
        <Banner
          tone="warning"
          icon="bulb"
          title="To meet this rule"
          message={remedies.join('\n')}
        />
      )}
      {children}
    </Card>
  );
}
