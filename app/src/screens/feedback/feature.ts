import type { Feature } from '../../navigation/feature';
import { CourseFeedbackFormScreen } from './CourseFeedbackFormScreen';
import { CourseFeedbackResultsScreen } from './CourseFeedbackResultsScreen';
import { CoursesToRateScreen } from './CoursesToRateScreen';
import { FacultyFeedbackScreen } from './FacultyFeedbackScreen';
import { FeedbackCommentsScreen } from './FeedbackCommentsScreen';
import { FeedbackFormEditorScreen } from './FeedbackFormEditorScreen';
import { FeedbackScoreCard } from './FeedbackScoreCard';
import { ProgrammeFeedbackScreen } from './ProgrammeFeedbackScreen';
import { SkillsCoursesScreen } from './SkillsCoursesScreen';
import { SkillsFormScreen } from './SkillsFormScreen';
import { SkillsRatingScreen } from './SkillsRatingScreen';
import { StudentSkillsScreen } from './StudentSkillsScreen';

const ADMINS = { moduleName: 'feedback', roles: ['admin'] } as const;
const FACULTY = { moduleName: 'feedback', roles: ['faculty'] } as const;
const STAFF = { moduleName: 'feedback', roles: ['admin', 'faculty'] } as const;
const STUDENTS = { moduleName: 'feedback', roles: ['student'] } as const;
const FAMILIES = { moduleName: 'feedback', roles: ['student', 'parent'] } as const;

const FEEDBACK_ROW = { section: 'activity', icon: 'star', tone: 'warning' } as const;
const SKILLS_ROW = { section: 'activity', icon: 'sparkles' } as const;

export const feedbackFeature: Feature = {
  screens: {
    CoursesToRate: { ...STUDENTS, component: CoursesToRateScreen },
    CourseFeedbackForm: { ...STUDENTS, component: CourseFeedbackFormScreen },
    FacultyFeedback: { ...FACULTY, component: FacultyFeedbackScreen },
    ProgrammeFeedback: { ...ADMINS, component: ProgrammeFeedbackScreen },
    CourseFeedbackResults: { ...STAFF, component: CourseFeedbackResultsScreen },
    FeedbackComments: { ...ADMINS, component: FeedbackCommentsScreen },
    FeedbackFormEditor: { ...ADMINS, component: FeedbackFormEditorScreen },
    SkillsCourses: { ...FACULTY, component: SkillsCoursesScreen },
    SkillsRating: { ...FACULTY, component: SkillsRatingScreen },
    SkillsForm: { ...FACULTY, component: SkillsFormScreen },
    StudentSkills: { ...FAMILIES, component: StudentSkillsScreen },
  },
  homeCards: { feedbackScore: FeedbackScoreCard },
  collegeRows: [
    {
      ...ADMINS,
      ...FEEDBACK_ROW,
      section: 'reports',
      title: 'Feedback',
      subtitle: 'Results by course, and the forms',
      routeName: 'ProgrammeFeedback',
    },
  ],
  youRows: [
    {
      ...STUDENTS,
      ...FEEDBACK_ROW,
      title: 'Course feedback',
      subtitle: 'Rate your courses anonymously',
      routeName: 'CoursesToRate',
    },
    {
      ...FACULTY,
      ...FEEDBACK_ROW,
      title: 'Your feedback',
      subtitle: 'How students rate your courses',
      routeName: 'FacultyFeedback',
    },
    {
      ...FACULTY,
      ...SKILLS_ROW,
      title: 'Student skills',
      subtitle: 'Rate a class on the rubric',
      routeName: 'SkillsCourses',
    },
    {
      ...FAMILIES,
      ...SKILLS_ROW,
      title: 'Skills',
      subtitle: 'Strengths and areas to improve',
      routeName: 'StudentSkills',
    },
  ],
};
