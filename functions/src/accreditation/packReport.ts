import { SAR_FORMAT_NAME } from '@sopan/domain/accreditation/types';
import { formatDateTime } from '@sopan/domain/dates';
import { formatList } from '@sopan/domain/text';
import { compact, uniq } from 'es-toolkit';

import type { Branding } from '../pdf/logo';
import type { Report } from '../pdf/report/types';
import type { PackData } from './packData';
import { buildCourseArticulation, buildProgrammeArticulation } from './sections/articulation';
import { buildAssessmentSection, buildCoAttainment } from './sections/courseAttainment';
import { buildFeedbackSection } from './sections/feedback';
import { buildImprovementSection } from './sections/improvement';
import { buildIndexSection } from './sections/indices';
import { buildMethodSection } from './sections/method';
import {
  buildDirectAttainment,
  buildIndirectAttainment,
  buildOverallAttainment,
} from './sections/outcomeAttainment';
import { buildGapSection, buildOutcomeSection, buildSummarySection } from './sections/overview';

type Cover = Pick<Report, 'title' | 'subject' | 'coverFacts' | 'signatories'>;

function buildCover({ pack, programmeName, courses }: PackData): Cover {
  const [course] = courses;
  if (pack.courseId === null || !course) {
    return {
      title: 'Accreditation evidence pack',
      subject: programmeName,
      coverFacts: [
        ['Terms', formatList(uniq(courses.map(({ term }) => term.name)), 10)],
        ['Courses', String(courses.length)],
      ],
      signatories: ['Programme coordinator', 'Head of department', 'Principal'],
    };
  }
  return {
    title: 'Course file',
    subject: `${course.code} ${course.title}`,
    coverFacts: [
      ['Programme', programmeName],
      ['Faculty', formatList(course.faculty.map(({ name }) => name)) || 'None assigned'],
      ['Students', String(course.studentCount)],
    ],
    signatories: ['Course faculty', 'Head of department'],
  };
}

export function buildPackReport(data: PackData, branding: Branding): Report {
  const { pack, institution } = data;
  const isCourseFile = pack.courseId !== null;
  const cover = buildCover(data);
  return {
    ...cover,
    institutionName: institution.name,
    branding,
    period: pack.scopeLabel,
    coverFacts: [
      ...cover.coverFacts,
      ['Format', SAR_FORMAT_NAME],
      ['Prepared by', pack.createdBy.name],
      ['Prepared on', formatDateTime(pack.createdAt, institution.timeZone)],
    ],
    sections: compact([
      buildSummarySection(data),
      buildMethodSection(data),
      buildOutcomeSection(data),
      buildCourseArticulation(data),
      buildProgrammeArticulation(data),
      isCourseFile && buildAssessmentSection(data),
      buildCoAttainment(data),
      buildDirectAttainment(data),
      buildIndirectAttainment(data),
      buildOverallAttainment(data),
      buildImprovementSection(data),
      institution.enabledModules.includes('feedback') && buildFeedbackSection(data),
      !isCourseFile && buildIndexSection(data),
      buildGapSection(data),
    ]),
  };
}
