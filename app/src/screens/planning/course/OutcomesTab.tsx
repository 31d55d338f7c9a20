import { type CourseOutcome, MAX_OUTCOMES_PER_COURSE } from '@sopan/domain/courses/types';
import { isEmptyPlan } from '@sopan/domain/planning/copyPlan';
import { getCoCoverage } from '@sopan/domain/planning/planCoverage';
import { formatCount } from '@sopan/domain/text';
import { type ReactElement, useState } from 'react';

import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Loaded } from '../../../components/ReadStates';
import { RowGroup } from '../../../components/RowGroup';
import { ScrollBody } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { useDocument } from '../../../hooks/useRead';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/types';
import { describeProgramme } from '../../../services/programmes';
import { ClosedTermBanner } from '../PlanBanners';
import { formatMarkCount } from '../planText';
import type { PlanData } from '../usePlanData';
import { MappingCard } from './MappingCard';
import { OutcomeSheet } from './OutcomeSheet';
import type { MappingDraft } from './useMappingDraft';

export function OutcomesTab({
  course,
  plan,
  isOpen,
  mappingDraft,
}: PlanData & { mappingDraft: MappingDraft }): ReactElement {
  const navigation = useAppNavigation();
  const programme = useDocument(describeProgramme(useSession().institutionId, course.programmeId));
  const [editor, setEditor] = useState<{ outcome: CourseOutcome | null } | null>(null);
  const canAdd = isOpen && plan.outcomes.length < MAX_OUTCOMES_PER_COURSE;
  const addAction = {
    label: 'Add an outcome',
    icon: 'add',
    onPress: () => setEditor({ outcome: null }),
  } as const;

  function describeCoverage(outcome: CourseOutcome): string {
    const { itemCount, marks } = getCoCoverage(plan.assessments, outcome.id);
    return itemCount === 0
      ? 'No questions yet'
      : `${formatCount(itemCount, 'question')} · ${formatMarkCount(marks)}`;
  }

  return (
    <ScrollBody>
      {!isOpen && <ClosedTermBanner />}
      {plan.outcomes.length === 0 ? (
        <EmptyState
          icon="locate"
          title="No course outcomes yet"
          message="List what students will be able to do. Every question is then tagged with an outcome."
          action={canAdd ? addAction : undefined}
        />
      ) : (
        <>
          <Loaded result={programme} isCompact>
            {({ outcomes }) => (
              <MappingCard
                outcomes={plan.outcomes}
                programmeOutcomes={outcomes}
                draft={mappingDraft}
                isEditable={isOpen}
              />
            )}
          </Loaded>
          <SectionHeader
            title="Course outcomes"
            action={
              canAdd
                ? { ...addAction, label: 'Add', accessibilityLabel: addAction.label }
                : undefined
            }
          />
          <RowGroup>
            {plan.outcomes.map((outcome) => (
              <ListRow
                key={outcome.id}
                leading={<IconTile text={outcome.code} />}
                title={outcome.statement}
                subtitle={describeCoverage(outcome)}
                hasChevron={false}
                onPress={isOpen ? () => setEditor({ outcome }) : undefined}
              />
            ))}
          </RowGroup>
        </>
      )}
      {isOpen && isEmptyPlan(plan) && (
        <Card>
          <ListRow
            icon="copy"
            title="Copy from another course"
            subtitle="Reuse its outcomes, mapping and assessments."
            onPress={() => navigation.navigate('CopyPlan', { courseId: course.id })}
          />
        </Card>
      )}
      {editor && (
        <OutcomeSheet plan={plan} outcome={editor.outcome} onClose={() => setEditor(null)} />
      )}
    </ScrollBody>
  );
}
