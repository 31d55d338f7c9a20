import type { Assessment } from '@sopan/domain/courses/types';
import type { ReactElement } from 'react';

import { OverflowMenu } from '../../components/OverflowMenu';
import { useAppNavigation } from '../../navigation/types';

interface MarksMenuProps {
  courseId: string;
  assessment: Assessment;
  isEditable: boolean;
  onEditView: () => void;
  onOpenStudent?: () => void;
  onUndo?: () => void;
}

export function MarksMenu(props: MarksMenuProps): ReactElement {
  const { courseId, assessment, isEditable, onEditView, onOpenStudent, onUndo } = props;
  const navigation = useAppNavigation();
  const params = { courseId, assessmentId: assessment.id };
  return (
    <OverflowMenu
      title={assessment.name}
      items={[
        onUndo && { label: 'Undo the last change', icon: 'arrow-undo', onPress: onUndo },
        { label: 'Sort and filter', icon: 'funnel', onPress: onEditView },
        onOpenStudent && {
          label: 'One student at a time',
          description: 'For a paper with many questions',
          icon: 'person',
          onPress: onOpenStudent,
        },
        isEditable && {
          label: 'Import marks',
          description: 'From a CSV or Excel file',
          icon: 'cloud-upload',
          onPress: () => navigation.navigate('MarksImport', params),
        },
        {
          label: 'Assessment details',
          description: 'Questions, locking and export',
          icon: 'document-text',
          onPress: () => navigation.navigate('AssessmentDetail', params, { pop: true }),
        },
        isEditable && {
          label: 'Sync status',
          icon: 'sync',
          onPress: () => navigation.navigate('SyncStatus'),
        },
      ]}
    />
  );
}
