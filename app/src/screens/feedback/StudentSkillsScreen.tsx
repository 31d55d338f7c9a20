import type { ReactElement } from 'react';

import { ChildSwitcher, NoChildState } from '../../components/ChildSwitcher';
import { Screen } from '../../components/Screen';
import { TermPicker, useSelectedTerm } from '../../components/TermPicker';
import { useSession } from '../../hooks/useSession';
import { NoSkillRatings, StudentSkillsCard } from './StudentSkillsCard';

export function StudentSkillsScreen(): ReactElement {
  const { role, studentId } = useSession();
  const [term, selectTerm] = useSelectedTerm();
  return (
    <Screen
      title="Skills"
      picker={<TermPicker termId={term?.id} onChange={selectTerm} />}
      toolbar={role === 'parent' && studentId !== null && <ChildSwitcher />}
    >
      {studentId === null && <NoChildState />}
      {studentId !== null &&
        (term ? <StudentSkillsCard studentId={studentId} termId={term.id} /> : <NoSkillRatings />)}
    </Screen>
  );
}
