import { getPercentage } from '@sopan/domain/numbers';
import { formatCount } from '@sopan/domain/text';
import type { ReactElement, ReactNode } from 'react';

import { HeroCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ProgressRing } from '../../components/ProgressRing';
import { PendingState } from '../../components/ReadStates';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { type SetupStep, useSetupSteps } from './useSetupSteps';

function StepRows({ steps, showsDone }: { steps: SetupStep[]; showsDone: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const nextStep = steps.find(({ isDone }) => !isDone);
  return (
    <RowGroup>
      {steps.map(
        (step, index) =>
          (showsDone || !step.isDone) && (
            <ListRow
              key={step.routeName}
              title={step.title}
              subtitle={step.subtitle}
              accessibilityLabel={`${step.title}, ${step.isDone ? 'done' : step.subtitle}`}
              leading={
                step.isDone ? (
                  <IconTile icon="checkmark" tone="success" />
                ) : (
                  <IconTile text={String(index + 1)} tone="neutral" isFilled={step === nextStep} />
                )
              }
              hasChevron={!step.isDone}
              onPress={() => navigation.navigate(step.routeName)}
            />
          ),
      )}
    </RowGroup>
  );
}

/** Takes the place of Home's cards until there is a course; any step left then follows them. */
export function SetupChecklist({ children }: { children: ReactNode }): ReactNode {
  const progress = useSetupSteps();
  if (progress.status === 'loading') return <PendingState status="loading" />;
  if (progress.status !== 'ready') return children;
  const { steps, hasCourses } = progress.data;
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  if (hasCourses) {
    return (
      <>
        {children}
        {doneCount < steps.length && (
          <>
            <SectionHeader
              title="Finish setting up"
              subtitle={`${doneCount} of ${steps.length} steps done`}
            />
            <StepRows steps={steps} showsDone={false} />
          </>
        )}
      </>
    );
  }
  return (
    <>
      <HeroCard>
        <Row gap={spacing.lg}>
          <ProgressRing
            size={68}
            valuePct={getPercentage(doneCount, steps.length)}
            label={`${doneCount}/${steps.length}`}
          />
          <Stack fills gap={2}>
            <Text variant="section" role="heading">
              Set up your college
            </Text>
            <Text variant="secondary">
              {formatCount(steps.length - doneCount, 'step')} to your first attainment report.
            </Text>
          </Stack>
        </Row>
      </HeroCard>
      <StepRows steps={steps} showsDone />
      <EmptyState
        isCompact
        icon="stats-chart-outline"
        title="No assessments yet"
        message="Attainment appears after the first marks."
      />
    </>
  );
}
