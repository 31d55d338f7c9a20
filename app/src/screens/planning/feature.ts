import type { Feature } from '../../navigation/feature';
import { AddItemsScreen } from './assessment/AddItemsScreen';
import { AssessmentDetailScreen } from './assessment/AssessmentDetailScreen';
import { CopyPlanScreen } from './course/CopyPlanScreen';
import { CourseDetailScreen } from './course/CourseDetailScreen';
import { CoursePlanScreen } from './course/CoursePlanScreen';
import { CoursesTab } from './courses/CoursesTab';
import { InternalMarksScreen } from './transfer/InternalMarksScreen';
import { MarksExportScreen } from './transfer/MarksExportScreen';
import { MarksImportScreen } from './transfer/MarksImportScreen';

const STAFF_ROLES = ['faculty', 'admin'] as const;

export const planningFeature: Feature = {
  tabs: { Courses: { component: CoursesTab } },
  screens: {
    CourseDetail: { component: CourseDetailScreen },
    CoursePlan: { component: CoursePlanScreen, roles: STAFF_ROLES },
    CopyPlan: { component: CopyPlanScreen, roles: STAFF_ROLES },
    AssessmentDetail: { component: AssessmentDetailScreen, roles: STAFF_ROLES },
    AddItems: { component: AddItemsScreen, roles: STAFF_ROLES },
    MarksImport: { component: MarksImportScreen, roles: ['faculty'] },
    InternalMarks: { component: InternalMarksScreen, roles: STAFF_ROLES },
    MarksExport: { component: MarksExportScreen, roles: STAFF_ROLES },
  },
};
