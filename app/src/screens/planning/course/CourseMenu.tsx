import { isEmptyPlan } from '@sopan/domain/planning/copyPlan';
import type { ReactElement } from 'react';

import { OverflowMenu } from '../../../components/OverflowMenu';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/types';
import type { PlanData } from '../usePlanData';

export function CourseMenu({ course, plan }: PlanData): ReactElement {
  const { navigate } = useAppNavigation();
  const { role, isModuleEnabled } = useSession();
  const params = { courseId: course.id };
  return (
    <OverflowMenu
      title={course.title}
      items={[
        isModuleEnabled('feedback') && {
          label: 'Feedback results',
          icon: 'star',
          onPress: () => navigate('CourseFeedbackResults', params),
        },
        isModuleEnabled('feedback') &&
          role === 'faculty' && {
            label: "Rate students' skills",
            icon: 'ribbon',
            onPress: () => navigate('SkillsRating', params),
          },
        isModuleEnabled('notices') && {
          label: 'Post a notice',
          icon: 'megaphone',
          onPress: () => navigate('NoticeForm', params),
        },
        isModuleEnabled('accreditation') && {
          label: 'Course file',
          icon: 'folder-open',
          onPress: () => navigate('CourseFile', params),
        },
        !isEmptyPlan(plan) && {
          label: 'Copy this plan',
          description: 'To another programme or a new term',
          icon: 'copy',
          onPress: () => navigate('CopyPlan', params),
        },
        role === 'admin' && {
          label: 'Faculty and enrolment',
          icon: 'settings',
          onPress: () => navigate('CourseAdministration', params),
        },
      ]}
    />
  );
}
