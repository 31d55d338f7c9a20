import { summarizeSkills } from '@sopan/domain/feedback/summaries';
import { MAX_RATING, type SkillRating } from '@sopan/domain/feedback/types';
import { formatList } from '@sopan/domain/text';
import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';

import { ChartCard } from '../../components/charts/ChartCard';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/ReadStates';
import { useQuery } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { describeStudentSkillRatings } from '../../services/feedback';
import { RatingBars, RatingHighlights } from './RatingSummaryCards';

export function NoSkillRatings(): ReactElement {
  return (
    <EmptyState
      icon="sparkles"
      title="No skills rated yet"
      message="Strengths and areas to improve appear once faculty have rated this term's work."
      isCompact
    />
  );
}

function SkillsChart({ ratings }: { ratings: SkillRating[] }): ReactElement {
  const summary = summarizeSkills(ratings);
  if (!summary) return <NoSkillRatings />;
  const raterNames = uniq(ratings.map(({ ratedBy }) => ratedBy.name));
  return (
    <>
      <ChartCard
        title={`Strongest skills: ${formatList(summary.strengths.map(({ label }) => label))}`}
        subtitle={`Out of ${MAX_RATING}, rated by ${formatList(raterNames, 2)}`}
      >
        <RatingBars items={summary.items} />
      </ChartCard>
      <RatingHighlights summary={summary} />
    </>
  );
}

interface StudentSkillsCardProps {
  studentId: string;
  termId: string;
}

/** Renders nothing while the module is off, or for faculty who are not the student's mentor. */
export function StudentSkillsCard({
  studentId,
  termId,
}: StudentSkillsCardProps): ReactElement | null {
  const { institutionId, role, membership, isModuleEnabled } = useSession();
  const isVisible =
    isModuleEnabled('feedback') && (role !== 'faculty' || membership.menteeIds.includes(studentId));
  const result = useQuery(
    isVisible ? describeStudentSkillRatings(institutionId, studentId, termId) : null,
  );
  if (!isVisible) return null;
  return (
    <Loaded result={result} isCompact>
      {(ratings) => <SkillsChart ratings={ratings} />}
    </Loaded>
  );
}
