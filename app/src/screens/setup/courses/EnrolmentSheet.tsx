import type { Course, Enrolment } from '@sopan/domain/courses/types';
import type { ReactElement } from 'react';

import { Banner } from '../../../components/Banner';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { FormSheet } from '../../../components/form/FormSheet';
import { TextField } from '../../../components/form/TextField';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { useConfirm } from '../../../components/OverlayProvider';
import { useCommand } from '../../../hooks/useCommand';

interface EnrolmentSheetProps {
  course: Course;
  enrolment: Enrolment;
  onClose: () => void;
}

function EnrolledSheet({ course, enrolment, onClose }: EnrolmentSheetProps): ReactElement {
  const { studentId, name, rollNumber, labBatch } = enrolment;
  const confirm = useConfirm();
  const withdrawStudents = useCommand('withdrawStudents', { successMessage: `${name} withdrawn` });
  const form = useCommandForm('setLabBatch', {
    defaultValues: { courseId: course.id, studentId, labBatch: labBatch ?? '' },
    successMessage: 'Lab batch saved',
    onSuccess: onClose,
  });

  async function requestWithdrawal(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Withdraw ${name}?`,
      message: `They leave every figure of ${course.code}. Their marks and attendance are kept, and count again if you enrol them again.`,
      confirmLabel: 'Withdraw',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if ((await withdrawStudents.execute({ courseId: course.id, studentIds: [studentId] })).isOk)
      onClose();
  }

  return (
    <FormSheet
      title={name}
      subtitle={`${rollNumber} · ${course.code}`}
      form={form}
      submitLabel="Save lab batch"
      onClose={onClose}
      footer={
        <Button
          label="Withdraw from course"
          variant="dangerTinted"
          isLoading={withdrawStudents.isPending}
          onPress={() => void requestWithdrawal()}
        />
      }
    >
      <TextField
        control={form.control}
        name="labBatch"
        label="Lab batch"
        kind="code"
        placeholder="e.g. A1"
        hint="Leave it empty for none."
      />
    </FormSheet>
  );
}

function WithdrawnSheet({ course, enrolment, onClose }: EnrolmentSheetProps): ReactElement {
  const { studentId, name, rollNumber } = enrolment;
  const enrolStudents = useCommand('enrolStudents', {
    successMessage: `${name} enrolled again`,
    showsFailureToast: false,
  });

  async function enrolAgain(): Promise<void> {
    if ((await enrolStudents.execute({ courseId: course.id, studentIds: [studentId] })).isOk)
      onClose();
  }

  return (
    <BottomSheet
      title={name}
      subtitle={`${rollNumber} · withdrawn from ${course.code}`}
      onClose={onClose}
      footer={
        <Button
          label="Enrol again"
          isLoading={enrolStudents.isPending}
          onPress={() => void enrolAgain()}
        />
      }
    >
      <Banner message="Their marks and attendance were kept, and will count again." />
      {enrolStudents.failure && <Banner tone="danger" message={enrolStudents.failure.message} />}
    </BottomSheet>
  );
}

export function EnrolmentSheet(props: EnrolmentSheetProps): ReactElement {
  return props.enrolment.status === 'enrolled' ? (
    <EnrolledSheet {...props} />
  ) : (
    <WithdrawnSheet {...props} />
  );
}
