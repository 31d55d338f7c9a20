import type { PackOwner } from '../../services/accreditation';

export type AccreditationRoutes = {
  Accreditation: undefined;
  CourseFile: { courseId: string };
  Packs: { owner: PackOwner; subtitle: string };
  /** A new survey starts with `termId` and `batch`. */
  Surveys: { programmeId: string; termId: string | null; batch: string | null };
};
