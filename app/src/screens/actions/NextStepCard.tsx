import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/ReadStates';
import { SectionHeader } from '../../components/SectionHeader';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useRecommendations } from '../../hooks/useRecommendations';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { NextStepBox } from './FindingSteps';
import { RULE_APPEARANCES } from './ruleAppearance';

function MostUrgentStep({ termId }: { termId: string }): ReactElement {
  const { role } = useSession();
  const navigation = useAppNavigation();
  const result = useRecommendations(null, termId);
  const openAll = (): void => navigation.navigate('Recommendations');
  return (
    <Stack>
      <SectionHeader
        title={role === 'parent' ? 'Next step' : 'Your next step'}
        action={result.data?.length ? { label: 'View all', onPress: openAll } : undefined}
      />
      <Loaded result={result} isCompact>
        {([entry]) => {
          const finding = entry?.findings[0];
          if (!entry || !finding) {
            return (
              <Card>
                <ListRow
                  icon="checkmark-done"
                  tone="success"
                  title="Nothing needs attention"
                  subtitle="A step appears here when marks or attendance fall short."
                />
              </Card>
            );
          }
          const { icon, tone } = RULE_APPEARANCES[entry.recommendation.ruleCode];
          return (
            <Card gap={spacing.sm} onPress={openAll}>
              <ListRow hasChevron icon={icon} tone={tone} title={finding.title} />
              <Text variant="secondary">{finding.evidence}</Text>
              <NextStepBox finding={finding} />
            </Card>
          );
        }}
      </Loaded>
    </Stack>
  );
}

export function NextStepCard(): ReactElement | null {
  const { currentTerm } = useSession();
  return currentTerm && <MostUrgentStep termId={currentTerm.id} />;
}
