import { ASSESSMENT_KIND_LABELS } from '@sopan/domain/courses/types';
import { formatDate } from '@sopan/domain/dates';
import { getPercentage } from '@sopan/domain/numbers';
import {
  countScoredStudents,
  type EntryProgress,
  getEntryProgress,
} from '@sopan/domain/planning/assessmentMarks';
import { getAssessmentMaxMarks } from '@sopan/domain/scoring/assessmentScore';
import { formatCount } from '@sopan/domain/text';
import { type ReactElement, useMemo, useState } from 'react';

import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { HeroCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Metric } from '../../../components/Metric';
import { OverflowMenu } from '../../../components/OverflowMenu';
import { ProgressBar } from '../../../components/ProgressBar';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useSession } from '../../../hooks/useSession';
import { type RouteProps, useAppNavigation } from '../../../navigation/types';
import { AssessmentSheet } from '../course/AssessmentSheet';
import { ClosedTermBanner } from '../PlanBanners';
import { describeLostMarks, formatMarkCount, formatWeight } from '../planText';
import { ScreenLoader } from '../ScreenLoader';
import { useDeletion } from '../useDeletion';
import { type AssessmentData, useAssessmentData } from '../usePlanData';
import { LockSheet } from './LockSheet';
import { PaperSection } from './PaperSection';
import { ReopenSheet } from './ReopenSheet';

interface EntryHeroProps {
  data: AssessmentData;
  progress: EntryProgress;
  canEnterMarks: boolean;
}

function EntryHero({
  data: { plan, assessment },
  progress,
  canEnterMarks,
}: EntryHeroProps): ReactElement {
  const navigation = useAppNavigation();
  const { enteredCount, studentCount } = progress;
  const group = plan.assessmentGroups.find(({ id }) => id === assessment.groupId);
  const weightText = group
    ? `shares ${formatWeight(group.weightPct)}`
    : `weight ${formatWeight(assessment.weightPct)}`;
  return (
    <HeroCard>
      <Metric
        label="Marks entered"
        value={String(enteredCount)}
        suffix={`of ${formatCount(studentCount, 'student')}`}
        trailing={
          assessment.isLocked ? (
            <Badge label="Locked" icon="lock-closed" />
          ) : (
            <Badge label={ASSESSMENT_KIND_LABELS[assessment.kind]} />
          )
        }
      />
      <ProgressBar valuePct={getPercentage(enteredCount, studentCount)} />
      <Row wraps justify="space-between">
        <Text variant="secondary">{`${formatMarkCount(getAssessmentMaxMarks(assessment))} · ${weightText}`}</Text>
        <Button
          isPill
          label={canEnterMarks ? 'Enter marks' : 'View marks'}
          trailingIcon="arrow-forward"
          onPress={() =>
            navigation.navigate('MarksEntry', {
              courseId: plan.courseId,
              assessmentId: assessment.id,
            })
          }
        />
      </Row>
    </HeroCard>
  );
}

function AssessmentDetail({ data }: { data: AssessmentData }): ReactElement {
  const { course, plan, assessment, roster, records, isOpen } = data;
  const navigation = useAppNavigation();
  const { role } = useSession();
  const [openSheet, setOpenSheet] = useState<'edit' | 'lock' | 'reopen' | null>(null);
  const { requestDeletion } = useDeletion('deleteAssessment', 'Assessment deleted');
  const progress = useMemo(
    () => getEntryProgress(assessment, roster, records),
    [assessment, roster, records],
  );
  const key = { courseId: course.id, assessmentId: assessment.id };
  const isEditable = isOpen && !assessment.isLocked;
  const canEnterMarks = isEditable && role === 'faculty';
  const hasItems = assessment.items.length > 0;
  const hasMarks = progress.blankStudents.length < progress.studentCount;
  const closeSheet = (): void => setOpenSheet(null);

  function deleteAssessment(): void {
    const scoredCount = countScoredStudents(
      records,
      assessment.items.map(({ id }) => id),
    );
    requestDeletion({
      subject: assessment.name,
      message: describeLostMarks(scoredCount),
      input: { ...key, deletesMarks: scoredCount > 0 },
      onDeleted: () => navigation.goBack(),
    });
  }

  const firstStep =
    plan.outcomes.length > 0
      ? { label: 'Add questions', onPress: () => navigation.navigate('AddItems', key) }
      : {
          label: 'Add outcomes first',
          onPress: () => navigation.popTo('CourseDetail', { courseId: course.id, tab: 'outcomes' }),
        };
  return (
    <Screen
      title={assessment.name}
      subtitle={`${course.code} · ${formatDate(assessment.date)}`}
      actions={
        <OverflowMenu
          title={assessment.name}
          items={[
            isOpen && {
              label: 'Edit name, date and weight',
              icon: 'create',
              onPress: () => setOpenSheet('edit'),
            },
            isEditable && {
              label: 'Delete assessment',
              icon: 'trash',
              isDestructive: true,
              onPress: deleteAssessment,
            },
          ]}
        />
      }
    >
      {!isOpen && <ClosedTermBanner />}
      {hasItems ? (
        <EntryHero data={data} progress={progress} canEnterMarks={canEnterMarks} />
      ) : (
        <EmptyState
          icon="list"
          title="No questions yet"
          message="Give each question its maximum marks, outcome and Bloom level."
          action={isEditable ? { ...firstStep, icon: 'add' } : undefined}
        />
      )}
      {isOpen && assessment.isLocked && (
        <Banner
          tone="neutral"
          icon="lock-closed"
          message={
            role === 'admin'
              ? 'These marks are final.'
              : 'These marks are final. An admin can reopen them.'
          }
          action={
            role === 'admin'
              ? { label: 'Reopen', onPress: () => setOpenSheet('reopen') }
              : undefined
          }
        />
      )}
      {(canEnterMarks || hasItems) && (
        <RowGroup>
          {canEnterMarks && (
            <ListRow
              icon="cloud-upload"
              title="Import marks"
              subtitle={
                hasItems
                  ? 'From your Excel or CSV sheet'
                  : 'The questions are created from your sheet'
              }
              onPress={() => navigation.navigate('MarksImport', key)}
            />
          )}
          {hasItems && (
            <ListRow
              icon="share"
              tone="success"
              title="Export"
              subtitle="The filled sheet or an empty template"
              onPress={() => navigation.navigate('MarksExport', key)}
            />
          )}
          {canEnterMarks && hasMarks && (
            <ListRow
              icon="lock-closed"
              tone="warning"
              title="Lock"
              subtitle="When the marks are final"
              onPress={() => setOpenSheet('lock')}
            />
          )}
        </RowGroup>
      )}
      {hasItems && <PaperSection data={data} />}
      {openSheet === 'edit' && (
        <AssessmentSheet plan={plan} assessment={assessment} onClose={closeSheet} />
      )}
      {openSheet === 'lock' && <LockSheet data={data} progress={progress} onClose={closeSheet} />}
      {openSheet === 'reopen' && <ReopenSheet data={data} onClose={closeSheet} />}
    </Screen>
  );
}

export function AssessmentDetailScreen({
  route: { params },
}: RouteProps<'AssessmentDetail'>): ReactElement {
  return (
    <ScreenLoader
      title="Assessment"
      result={useAssessmentData(params.courseId, params.assessmentId)}
    >
      {(data) => <AssessmentDetail data={data} />}
    </ScreenLoader>
  );
}
