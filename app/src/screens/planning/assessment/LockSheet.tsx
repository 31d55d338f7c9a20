import type { EntryProgress } from '@sopan/domain/planning/assessmentMarks';
import { formatCount, formatList } from '@sopan/domain/text';
import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Avatar } from '../../../components/Avatar';
import { Banner } from '../../../components/Banner';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { List } from '../../../components/List';
import { ListRow } from '../../../components/ListRow';
import { createReadyResult } from '../../../hooks/readResult';
import { useCommand } from '../../../hooks/useCommand';
import { PendingEditsBanner } from '../PlanBanners';
import { listItemLabels } from '../planText';
import { type AssessmentData, usePendingEditCount } from '../usePlanData';

/** A longer list fills the screen and is virtualized. */
const MAX_INLINE_ROW_COUNT = 5;

interface LockSheetProps {
  data: AssessmentData;
  progress: EntryProgress;
  onClose: () => void;
}

export function LockSheet({
  data: { course, assessment },
  progress,
  onClose,
}: LockSheetProps): ReactElement {
  const { partialRows, blankStudents } = progress;
  const pendingEditCount = usePendingEditCount(course.id);
  const { execute, isPending, failure } = useCommand('lockAssessment', {
    successMessage: `${assessment.name} locked`,
    showsFailureToast: false,
  });
  const blankCount = sumBy(partialRows, ({ blankItemIds }) => blankItemIds.length);
  const isLongList = partialRows.length > MAX_INLINE_ROW_COUNT;

  async function lockAssessment(fillsBlanks: boolean): Promise<void> {
    const outcome = await execute({
      courseId: course.id,
      assessmentId: assessment.id,
      fillsBlanks,
    });
    if (outcome.isOk) onClose();
  }

  const renderPartialRow = ({
    student,
    blankItemIds,
  }: EntryProgress['partialRows'][number]): ReactElement => (
    <ListRow
      key={student.studentId}
      leading={<Avatar name={student.name} />}
      title={student.name}
      subtitle={`${student.rollNumber} · blank in ${formatList(listItemLabels(assessment.items, blankItemIds))}`}
    />
  );
  const banners = (
    <>
      {blankStudents.length > 0 && (
        <Banner
          tone="warning"
          title={`No marks for ${formatCount(blankStudents.length, 'student')}`}
          message={`${formatList(
            blankStudents.map(({ name }) => name),
            3,
          )} will stay blank, not absent or 0.`}
        />
      )}
      {partialRows.length > 0 && (
        <Banner
          title={formatCount(partialRows.length, 'partly filled row')}
          message="A skipped question should be 0. A blank is left out, which raises the student's percentage."
        />
      )}
      {blankStudents.length + partialRows.length === 0 && (
        <Banner tone="success" message="Every student's marks are complete." />
      )}
    </>
  );
  const isDisabled = pendingEditCount > 0;
  const footer = (
    <>
      <PendingEditsBanner editCount={pendingEditCount} />
      {failure && <Banner tone="danger" message={failure.message} />}
      <Button
        label={
          blankCount > 0 ? `Fill ${formatCount(blankCount, 'blank')} with 0 and lock` : 'Lock marks'
        }
        icon="lock-closed"
        isLoading={isPending}
        isDisabled={isDisabled}
        onPress={() => void lockAssessment(blankCount > 0)}
      />
      {blankCount > 0 && (
        <Button
          label="Lock and keep them blank"
          variant="secondary"
          isDisabled={isDisabled || isPending}
          onPress={() => void lockAssessment(false)}
        />
      )}
    </>
  );
  return (
    <BottomSheet
      title={`Lock ${assessment.name}?`}
      subtitle="Its marks and questions become final. Only an admin can reopen it."
      isScrollable={!isLongList}
      onClose={onClose}
      footer={footer}
    >
      {isLongList ? (
        <List
          hasPadding={false}
          layout="cards"
          header={banners}
          result={createReadyResult(partialRows)}
          getKey={({ student }) => student.studentId}
          renderItem={renderPartialRow}
          empty={{
            icon: 'checkmark-circle',
            title: 'No partly filled rows',
            message: 'The marks are ready to lock.',
          }}
        />
      ) : (
        <>
          {banners}
          {partialRows.map(renderPartialRow)}
        </>
      )}
    </BottomSheet>
  );
}
