import type { DashboardScope } from '@sopan/domain/reports/scopes';
import { Fragment, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/ReadStates';
import { SectionHeader } from '../../components/SectionHeader';
import { Stack } from '../../components/Stack';
import { useRecommendations } from '../../hooks/useRecommendations';
import { useSession } from '../../hooks/useSession';
import { RecommendationCard } from './RecommendationCard';

interface RecommendationListProps {
  /** Null lists all of the user's own recommendations. */
  scope: DashboardScope | null;
  termId: string;
}

/** The recommendations, most urgent first. It does not scroll by itself. */
export function RecommendationList({ scope, termId }: RecommendationListProps): ReactElement {
  const { role } = useSession();
  const result = useRecommendations(scope, termId);
  return (
    <Loaded result={result}>
      {(entries) => {
        const firstFacultyEntry = entries.find(
          ({ recommendation }) => recommendation.targetRole === 'faculty',
        );
        return (
          <Stack>
            {entries.map((entry) => (
              <Fragment key={entry.recommendation.id}>
                {role === 'admin' && entry === firstFacultyEntry && (
                  <SectionHeader
                    title="With faculty and mentors"
                    subtitle="One card for each person and rule"
                  />
                )}
                <RecommendationCard {...entry} />
              </Fragment>
            ))}
            {result.hasMore && (
              <Button variant="secondary" label="Show more" onPress={result.loadMore} />
            )}
            {entries.length === 0 && !result.hasMore && (
              <EmptyState
                icon="checkmark-done"
                tone="success"
                title="Nothing needs attention"
                message="Recommendations appear here when marks or attendance fall short."
              />
            )}
          </Stack>
        );
      }}
    </Loaded>
  );
}
