import {
  type Assessment,
  type AssessmentGroup,
  MAX_ASSESSMENTS_PER_COURSE,
} from '@sopan/domain/courses/types';
import { getGroupMembers, getTotalWeightPct } from '@sopan/domain/planning/assessmentEdits';
import { MAX_TOTAL_WEIGHT_PCT } from '@sopan/domain/planning/schemas';
import { findPlanGaps } from '@sopan/domain/recommendations/planGaps';
import { sortAssessmentsByDate } from '@sopan/domain/reports/studentCourseResult';
import { formatCount } from '@sopan/domain/text';
import { Fragment, type ReactElement, useState } from 'react';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { HeroCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Metric } from '../../../components/Metric';
import { ProgressBar } from '../../../components/ProgressBar';
import { RowGroup } from '../../../components/RowGroup';
import { ScrollBody } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../navigation/types';
import { ClosedTermBanner } from '../PlanBanners';
import { formatWeight } from '../planText';
import { type PlanData, useMarksData } from '../usePlanData';
import { AssessmentGroupSheet } from './AssessmentGroupSheet';
import { AssessmentRow } from './AssessmentRow';
import { AssessmentSheet } from './AssessmentSheet';

function WeightHero({ plan }: Pick<PlanData, 'plan'>): ReactElement {
  const navigation = useAppNavigation();
  const totalPct = getTotalWeightPct(plan);
  const gapCount = findPlanGaps(plan).length;
  return (
    <HeroCard>
      <Metric
        label="Weight planned"
        value={formatWeight(totalPct)}
        suffix="of the result"
        trailing={
          gapCount > 0 ? (
            <Badge label={formatCount(gapCount, 'gap')} icon="warning" />
          ) : (
            <Badge label="No gaps" icon="checkmark-circle" />
          )
        }
      />
      <ProgressBar valuePct={totalPct} />
      <Row wraps justify="space-between">
        <Text variant="secondary">
          {totalPct < MAX_TOTAL_WEIGHT_PCT
            ? `${formatWeight(MAX_TOTAL_WEIGHT_PCT - totalPct)} still to plan`
            : `Across ${formatCount(plan.assessments.length, 'assessment')}`}
        </Text>
        <Button
          isPill
          label="View plan"
          trailingIcon="arrow-forward"
          onPress={() => navigation.navigate('CoursePlan', { courseId: plan.courseId })}
        />
      </Row>
    </HeroCard>
  );
}

export function AssessmentsTab({ course: { id: courseId }, plan, isOpen }: PlanData): ReactElement {
  const navigation = useAppNavigation();
  const marksData = useMarksData(courseId);
  const [isAdding, setIsAdding] = useState(false);
  const [groupEditor, setGroupEditor] = useState<{ group: AssessmentGroup | null } | null>(null);
  const ungrouped = plan.assessments.filter(({ groupId }) => groupId === null);
  const canAdd = isOpen && plan.assessments.length < MAX_ASSESSMENTS_PER_COURSE;
  const addAction = {
    label: 'Add an assessment',
    icon: 'add',
    onPress: () => setIsAdding(true),
  } as const;

  const openAssessment = (assessmentId: string): void =>
    navigation.navigate('AssessmentDetail', { courseId, assessmentId });
  const renderRows = (assessments: Assessment[]): ReactElement => (
    <RowGroup>
      {sortAssessmentsByDate(assessments).map((assessment) => (
        <AssessmentRow
          key={assessment.id}
          assessment={assessment}
          marksData={marksData.data}
          onPress={() => openAssessment(assessment.id)}
        />
      ))}
    </RowGroup>
  );

  function renderGroup(group: AssessmentGroup): ReactElement {
    const members = getGroupMembers(plan, group.id);
    const editAction = {
      label: 'Edit',
      accessibilityLabel: `Edit ${group.name}`,
      onPress: () => setGroupEditor({ group }),
    };
    return (
      <Fragment key={group.id}>
        <SectionHeader
          title={group.name}
          subtitle={`Best ${group.bestCount} of ${members.length} · ${formatWeight(group.weightPct)} together`}
          action={isOpen ? editAction : undefined}
        />
        {renderRows(members)}
      </Fragment>
    );
  }

  return (
    <ScrollBody>
      {!isOpen && <ClosedTermBanner />}
      {plan.assessments.length === 0 ? (
        <EmptyState
          icon="document-text"
          title="No assessments yet"
          message="Add the term's tests, assignments and exams, each with its weight."
          action={canAdd ? addAction : undefined}
        />
      ) : (
        <>
          <WeightHero plan={plan} />
          <SectionHeader
            title="Assessments"
            action={
              canAdd
                ? { ...addAction, label: 'Add', accessibilityLabel: addAction.label }
                : undefined
            }
          />
          {ungrouped.length > 0 && renderRows(ungrouped)}
          {plan.assessmentGroups.map(renderGroup)}
          <RowGroup>
            {isOpen && ungrouped.length > 1 && (
              <ListRow
                icon="layers"
                tone="neutral"
                title="Share a weight"
                subtitle="Best two of three tests, or a retest"
                onPress={() => setGroupEditor({ group: null })}
              />
            )}
            <ListRow
              icon="share"
              tone="success"
              title="Export internal marks"
              subtitle="The scaled total for the university"
              onPress={() => navigation.navigate('InternalMarks', { courseId })}
            />
          </RowGroup>
        </>
      )}
      {isAdding && (
        <AssessmentSheet
          plan={plan}
          assessment={null}
          onClose={() => setIsAdding(false)}
          onSaved={openAssessment}
        />
      )}
      {groupEditor && (
        <AssessmentGroupSheet
          plan={plan}
          group={groupEditor.group}
          onClose={() => setGroupEditor(null)}
        />
      )}
    </ScrollBody>
  );
}
