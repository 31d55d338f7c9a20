import type { Course } from '@sopan/domain/courses/types';
import { formatCount } from '@sopan/domain/text';
import { xor } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { Button } from '../../../components/Button';
import { useConfirmDiscard } from '../../../components/form/useDiscardGuard';
import { useToast } from '../../../components/OverlayProvider';
import { PersonPicker } from '../../../components/people/PersonPicker';
import { useCommand } from '../../../hooks/useCommand';

interface EnrolStudentsSheetProps {
  course: Course;
  enrolledStudentIds: string[];
  onClose: () => void;
}

export function EnrolStudentsSheet({
  course,
  enrolledStudentIds,
  onClose,
}: EnrolStudentsSheetProps): ReactElement {
  const showToast = useToast();
  const confirmDiscard = useConfirmDiscard();
  const [studentIds, setStudentIds] = useState<string[]>([]);
  const selectionText = formatCount(studentIds.length, 'student');
  const enrolStudents = useCommand('enrolStudents', {
    successMessage: `${selectionText} enrolled`,
  });

  async function enrol(): Promise<void> {
    if ((await enrolStudents.execute({ courseId: course.id, studentIds })).isOk) onClose();
  }

  async function requestClose(): Promise<void> {
    if (studentIds.length === 0 || (await confirmDiscard())) onClose();
  }

  return (
    <PersonPicker
      title="Choose students"
      subtitle={`${course.code} ${course.title}`}
      roles={['student']}
      isMultiple
      selectedIds={[...enrolledStudentIds, ...studentIds]}
      onSelect={({ id, name }) =>
        enrolledStudentIds.includes(id)
          ? showToast(`${name} is already enrolled`)
          : setStudentIds(xor(studentIds, [id]))
      }
      onClose={() => void requestClose()}
      footer={
        <Button
          label={studentIds.length > 0 ? `Enrol ${selectionText}` : 'Enrol'}
          isDisabled={studentIds.length === 0}
          isLoading={enrolStudents.isPending}
          onPress={() => void enrol()}
        />
      }
    />
  );
}
