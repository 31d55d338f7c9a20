import type { Criterion, Gap, GapCourse } from '@sopan/domain/accreditation/readiness';
import type { ActionSubject } from '@sopan/domain/actions/subjects';
import type { ReactElement } from 'react';

import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/types';

const CRITERION_STYLES: Record<Criterion, { icon: IconName; task: string }> = {
  outcomes: { icon: 'list', task: 'Define the course outcomes' },
  mappings: { icon: 'git-network', task: 'Complete the CO–PO mapping' },
  attainment: { icon: 'create', task: 'Enter marks for every CO' },
  feedback: { icon: 'chatbubbles', task: 'Collect course feedback' },
};

function getActionSubject({ courseId, termId, faculty }: GapCourse, gap: Gap): ActionSubject {
  const [coId] = gap.coIds;
  if (coId && gap.coIds.length === 1) return { kind: 'co', courseId, coId };
  const [member] = faculty;
  return member ? { kind: 'faculty', facultyId: member.id, termId } : { kind: 'none' };
}

export function GapRow({ gap, programmeId }: { gap: Gap; programmeId: string }): ReactElement {
  const { role, isModuleEnabled } = useSession();
  const { navigate } = useAppNavigation();
  const { criterion, description, course } = gap;
  const { icon, task } = CRITERION_STYLES[criterion];

  function openRemedy(): void {
    if (!course) {
      if (criterion === 'outcomes') navigate('ProgrammeDetail', { programmeId });
      else navigate('CourseList');
      return;
    }
    const { courseId } = course;
    if (criterion === 'feedback') {
      // Only students can close this gap, so the remedy is a notice that reminds them.
      navigate(isModuleEnabled('notices') ? 'NoticeForm' : 'CourseFeedbackResults', { courseId });
    } else {
      navigate('CourseDetail', {
        courseId,
        tab: criterion === 'attainment' ? 'assessments' : 'outcomes',
      });
    }
  }

  function openActionForm(gapCourse: GapCourse): void {
    navigate('ActionForm', {
      subject: getActionSubject(gapCourse, gap),
      title: `${task} in ${gapCourse.code}`,
      description: `${description}. The accreditation pack needs this.`,
      ownerId: gapCourse.faculty[0]?.id,
    });
  }

  const canAssign = course && role === 'admin' && isModuleEnabled('actions');
  return (
    <ListRow
      icon={icon}
      tone="warning"
      title={description}
      subtitle={course ? `${course.code} ${course.title}` : 'Whole programme'}
      onPress={course || role === 'admin' ? openRemedy : undefined}
      control={
        canAssign && (
          <IconButton
            icon="flag-outline"
            tone="primary"
            label={`Create an action for ${course.code}: ${description}`}
            onPress={() => openActionForm(course)}
          />
        )
      }
    />
  );
}
