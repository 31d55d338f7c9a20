import type { EvidencePack } from '@sopan/domain/accreditation/types';
import { DEFAULT_SETTINGS, type Institution } from '@sopan/domain/institution/types';
import { computeCourseResults } from '@sopan/domain/reports/courseResults';
import { buildCourseSources } from '@sopan/domain/testing/courseBuilders';

import type { ReportSection } from '../pdf/report/types';
import { buildPackData } from './packData';
import { buildPackReport } from './packReport';

function buildSections(): ReportSection[] {
  const sources = buildCourseSources({ rows: [{ q1: 9, q2: 9 }] });
  const course = {
    ...computeCourseResults(sources).report,
    term: { id: 'term1', name: 'Odd 2026', startDate: '2026-08-01', status: 'open' as const },
    programmeOutcomes: sources.programmeOutcomes,
    outcomes: sources.plan.outcomes,
    feedback: null,
  };
  const pack = { courseId: null, batch: null, createdBy: { name: 'Revathi' }, createdAt: 0 };
  const institution = { timeZone: 'Asia/Kolkata', settings: DEFAULT_SETTINGS, enabledModules: [] };
  const data = buildPackData({
    pack: pack as EvidencePack,
    institution: institution as unknown as Institution,
    programmeName: 'Computer Science',
    courses: [course],
    surveys: [],
    actions: [],
    indices: [],
  });
  return buildPackReport(data, { logo: null, brandColor: '#4F46E5' }).sections;
}

test('has the SAR tables under their numbers', () => {
  const numbers = ['1.4.2', '1.5.1', '3.7.2', '3.8.1', '3.8.2', '3.8.3', '8.1'];

  expect(buildSections().flatMap(({ label }) => label ?? [])).toEqual(
    numbers.map((number) => `Table ${number}`),
  );
});

test('says so when there is no indirect data', () => {
  const section = buildSections().find(({ label }) => label === 'Table 3.8.2');

  expect(section?.blocks).toEqual([
    { kind: 'paragraph', text: expect.stringMatching(/no indirect data.*not counted as 0/) },
  ]);
});
