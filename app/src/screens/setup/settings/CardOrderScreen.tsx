import {
  getVisibleCardIds,
  HOME_CARDS,
  type HomeCardId,
} from '@sopan/domain/institution/homeCards';
import { MODULE_NAMES } from '@sopan/domain/institution/types';
import { type Role, ROLE_LABELS, ROLES } from '@sopan/domain/people/types';
import { isEqual } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { Button } from '../../../components/Button';
import { FilterChips } from '../../../components/Chip';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useToast } from '../../../components/OverlayProvider';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { Row } from '../../../components/Stack';
import { useCommand } from '../../../hooks/useCommand';
import { useSession } from '../../../hooks/useSession';
import { HomePreview } from './HomePreview';

const ROLE_OPTIONS = ROLES.map((role) => ({ value: role, label: ROLE_LABELS[role] }));

/** Includes the cards of disabled modules, so that they return to their position. */
function getFullOrder(role: Role, savedOrder: string[] = []): HomeCardId[] {
  return getVisibleCardIds(role, savedOrder, [...MODULE_NAMES]);
}

export function CardOrderScreen(): ReactElement {
  const { cardOrderByRole, enabledModules } = useSession().institution;
  const showToast = useToast();
  const saveCardOrder = useCommand('saveCardOrder');
  const [role, setRole] = useState<Role>('admin');
  const [draftByRole, setDraftByRole] = useState<Partial<Record<Role, HomeCardId[]>>>({});
  const getDraft = (draftRole: Role): HomeCardId[] =>
    getFullOrder(draftRole, draftByRole[draftRole] ?? cardOrderByRole[draftRole]);
  const changedRoles = ROLES.filter(
    (item) => !isEqual(getDraft(item), getFullOrder(item, cardOrderByRole[item])),
  );
  const cardIds = getVisibleCardIds(role, getDraft(role), enabledModules);
  useDiscardGuard(() => changedRoles.length > 0);

  function swapCards(cardId: HomeCardId, otherCardId: HomeCardId = cardId): void {
    const replacements = { [cardId]: otherCardId, [otherCardId]: cardId };
    setDraftByRole({ ...draftByRole, [role]: getDraft(role).map((id) => replacements[id] ?? id) });
  }

  async function save(): Promise<void> {
    for (const changedRole of changedRoles) {
      const outcome = await saveCardOrder.execute({
        role: changedRole,
        cardIds: getDraft(changedRole),
      });
      if (!outcome.isOk) return;
    }
    showToast('Card order saved');
  }

  return (
    <Screen
      title="Home cards"
      toolbar={<FilterChips options={ROLE_OPTIONS} value={role} onChange={setRole} />}
      footer={
        <Button
          label="Save order"
          isDisabled={changedRoles.length === 0}
          isLoading={saveCardOrder.isPending}
          onPress={() => void save()}
        />
      }
    >
      <HomePreview role={role} cardIds={cardIds} />
      <SectionHeader
        title="Order"
        action={{ label: 'Reset', onPress: () => setDraftByRole({ ...draftByRole, [role]: [] }) }}
      />
      <RowGroup>
        {cardIds.map((cardId, index) => {
          const { title } = HOME_CARDS[cardId];
          return (
            <ListRow
              key={cardId}
              title={title}
              trailing={
                <Row gap={0}>
                  <IconButton
                    icon="arrow-up"
                    tone="primary"
                    label={`Move ${title} up`}
                    isDisabled={index === 0}
                    onPress={() => swapCards(cardId, cardIds[index - 1])}
                  />
                  <IconButton
                    icon="arrow-down"
                    tone="primary"
                    label={`Move ${title} down`}
                    isDisabled={index === cardIds.length - 1}
                    onPress={() => swapCards(cardId, cardIds[index + 1])}
                  />
                </Row>
              }
            />
          );
        })}
      </RowGroup>
    </Screen>
  );
}
