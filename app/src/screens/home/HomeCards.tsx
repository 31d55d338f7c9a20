import {
  getVisibleCardIds,
  HOME_CARDS,
  type HomeCardId,
} from '@sopan/domain/institution/homeCards';
import type { ReactElement } from 'react';

import { ErrorBoundary } from '../../components/ErrorBoundary';
import { TileRow } from '../../components/StatTile';
import { useSession } from '../../hooks/useSession';
import { type Feature, useFeatures } from '../../navigation/feature';

/** Two successive half-width cards share a row. */
function groupIntoRows(cardIds: HomeCardId[]): HomeCardId[][] {
  const isHalfWidth = (cardId: HomeCardId): boolean => HOME_CARDS[cardId].width === 'half';
  const rows: HomeCardId[][] = [];
  for (const cardId of cardIds) {
    const lastRow = rows.at(-1);
    if (lastRow?.length === 1 && [...lastRow, cardId].every(isHalfWidth)) lastRow.push(cardId);
    else rows.push([cardId]);
  }
  return rows;
}

export function HomeCards(): ReactElement {
  const { role, institution } = useSession();
  const components: NonNullable<Feature['homeCards']> = Object.assign(
    {},
    ...useFeatures().map((feature) => feature.homeCards),
  );
  const savedOrder = institution.cardOrderByRole[role] ?? [];
  const cardIds = getVisibleCardIds(role, savedOrder, institution.enabledModules);

  return (
    <>
      {groupIntoRows(cardIds.filter((cardId) => components[cardId])).map((row) => {
        const cards = row.map((cardId) => {
          const HomeCard = components[cardId];
          return (
            <ErrorBoundary key={cardId} isCompact>
              {HomeCard && <HomeCard />}
            </ErrorBoundary>
          );
        });
        return row.length === 1 ? cards[0] : <TileRow key={row.join()}>{cards}</TileRow>;
      })}
    </>
  );
}
