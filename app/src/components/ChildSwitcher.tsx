import type { ReactElement } from 'react';

import { useSession } from '../hooks/useSession';
import { selectChild } from '../store/sessionSlice';
import { useAppDispatch } from '../store/store';
import { ChipGroup } from './Chip';
import { EmptyState } from './EmptyState';

/** Sets the session's student. Renders nothing for anyone without linked children. */
export function ChildSwitcher(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { membership, studentId } = useSession();
  if (studentId === null || membership.linkedStudents.length === 0) return null;
  return (
    <ChipGroup
      options={membership.linkedStudents.map(({ id, name }) => ({
        value: id,
        label: name,
        icon: 'person',
      }))}
      value={studentId}
      onChange={(childId) => dispatch(selectChild(childId))}
    />
  );
}

export function NoChildState(): ReactElement {
  return (
    <EmptyState
      icon="people"
      title="No child linked yet"
      message="Ask your institution admin to link your child to you."
    />
  );
}
