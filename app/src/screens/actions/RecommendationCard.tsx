import { isRecommendationTarget } from '@sopan/domain/actions/permissions';
import type { OpenRecommendation } from '@sopan/domain/recommendations/openFindings';
import { getRecommendationTitle } from '@sopan/domain/recommendations/titles';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { useConfirm } from '../../components/OverlayProvider';
import { Divider } from '../../components/RowGroup';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useCommand } from '../../hooks/useCommand';
import { useSession } from '../../hooks/useSession';
import { spacing } from '../../theme/tokens';
import { FindingActionButton, NextStepBox } from './FindingSteps';
import { RULE_APPEARANCES } from './ruleAppearance';

const INITIAL_FINDING_COUNT = 2;
const FINDINGS_PER_PAGE = 10;

function DismissButton(props: OpenRecommendation): ReactElement | null {
  const { recommendation, findings } = props;
  const { membership } = useSession();
  const confirm = useConfirm();
  const { execute, isPending } = useCommand('dismissFindings', { successMessage: 'Dismissed' });
  if (!isRecommendationTarget(membership, recommendation)) return null;
  const title = getRecommendationTitle(props);

  async function dismissFindings(): Promise<void> {
    const message = `“${title}” comes back only when something new is found.`;
    if (!(await confirm({ title: 'Dismiss this?', message, confirmLabel: 'Dismiss' }))) return;
    await execute({
      recommendationId: recommendation.id,
      findingIds: findings.map(({ id }) => id),
    });
  }

  return (
    <Button
      isPill
      variant="secondary"
      label={findings.length > 1 ? 'Dismiss all' : 'Dismiss'}
      accessibilityLabel={`Dismiss: ${title}`}
      isLoading={isPending}
      onPress={() => void dismissFindings()}
    />
  );
}

function FindingList(props: OpenRecommendation): ReactElement {
  const { recommendation, findings } = props;
  const [shownCount, setShownCount] = useState(INITIAL_FINDING_COUNT);
  const nextCount = Math.min(findings.length - shownCount, FINDINGS_PER_PAGE);
  return (
    <>
      {findings.slice(0, shownCount).map((finding) => (
        <Stack key={finding.id} gap={spacing.sm}>
          <Divider />
          <Stack gap={2}>
            <Text weight="semibold">{finding.title}</Text>
            <Text variant="secondary">{finding.evidence}</Text>
          </Stack>
          <NextStepBox finding={finding} />
          <Row>
            <FindingActionButton
              recommendation={recommendation}
              finding={finding}
              variant="tinted"
            />
          </Row>
        </Stack>
      ))}
      <Divider />
      <Row wraps justify={nextCount > 0 ? 'space-between' : 'flex-end'} style={styles.listFooter}>
        {nextCount > 0 && (
          <Button
            variant="link"
            icon="chevron-down"
            label={`Show ${nextCount} more`}
            onPress={() => setShownCount(shownCount + nextCount)}
          />
        )}
        <DismissButton {...props} />
      </Row>
    </>
  );
}

export function RecommendationCard(props: OpenRecommendation): ReactElement {
  const { recommendation, findings } = props;
  const { icon, tone } = RULE_APPEARANCES[recommendation.ruleCode];
  const loneFinding = findings.length === 1 ? findings[0] : undefined;
  return (
    <Card>
      <Row gap={spacing.md} align={loneFinding ? 'flex-start' : 'center'}>
        <IconTile icon={icon} tone={tone} />
        <Stack fills gap={2}>
          <Text variant="rowTitle" role="heading">
            {getRecommendationTitle(props)}
          </Text>
          {loneFinding && <Text variant="secondary">{loneFinding.evidence}</Text>}
        </Stack>
      </Row>
      {loneFinding ? (
        <>
          <NextStepBox finding={loneFinding} />
          <Row wraps>
            <FindingActionButton
              recommendation={recommendation}
              finding={loneFinding}
              variant="primary"
            />
            <DismissButton {...props} />
          </Row>
        </>
      ) : (
        <FindingList {...props} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ listFooter: { marginVertical: -spacing.xs } });
