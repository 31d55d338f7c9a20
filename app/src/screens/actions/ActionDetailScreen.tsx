import { canEditAction, canSetActionStatus } from '@sopan/domain/actions/permissions';
import { type Action, type ActionStatus, UNFINISHED_STATUSES } from '@sopan/domain/actions/types';
import { type ReactElement, type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { OverflowMenu } from '../../components/OverflowMenu';
import { PendingState } from '../../components/ReadStates';
import { Divider } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useCommand } from '../../hooks/useCommand';
import { useDocument } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { type RouteProps, useAppNavigation } from '../../navigation/types';
import { describeAction } from '../../services/actions';
import { ActionBadges } from './ActionBadges';
import { CommentComposer } from './CommentComposer';
import { CommentThread } from './CommentThread';
import { FigureComparison } from './FigureComparison';
import { RULE_APPEARANCES } from './ruleAppearance';
import { SUBJECT_APPEARANCES } from './subjectAppearance';

function ActionSummary({
  action,
  children,
}: {
  action: Action;
  children: ReactNode;
}): ReactElement {
  const { icon, audience } = SUBJECT_APPEARANCES[action.subject.kind];
  return (
    <Card>
      <Text variant="section" role="heading">
        {action.title}
      </Text>
      <ActionBadges action={action} />
      {action.description !== '' && <Text tone="neutral">{action.description}</Text>}
      <ListRow
        leading={<Avatar name={action.owner.name} />}
        title={action.owner.name}
        subtitle="Owner"
      />
      {action.subjectLabel !== null && (
        <>
          <Divider />
          <ListRow icon={icon} tone="warning" title={action.subjectLabel} subtitle={audience} />
        </>
      )}
      {children}
    </Card>
  );
}

function ActionDetail({ action }: { action: Action }): ReactElement {
  const { membership } = useSession();
  const navigation = useAppNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const { execute, isPending } = useCommand('setActionStatus');
  const { id: actionId, sourceRuleCode, status } = action;
  const setStatus = (nextStatus: ActionStatus): void =>
    void execute({ actionId, status: nextStatus });
  const canSetStatus = canSetActionStatus(membership, action);
  const isUnfinished = UNFINISHED_STATUSES.includes(status);

  const menu = (
    <OverflowMenu
      items={[
        canEditAction(membership, action) && {
          label: 'Edit',
          icon: 'create-outline',
          onPress: () => navigation.navigate('ActionEdit', { actionId }),
        },
        isUnfinished
          ? {
              label: 'Drop this action',
              icon: 'close-circle-outline',
              description: 'It stays on record and can be reopened.',
              onPress: () => setStatus('dropped'),
            }
          : { label: 'Reopen', icon: 'refresh', onPress: () => setStatus('open') },
      ]}
    />
  );
  return (
    <Screen
      title="Action"
      subtitle={
        sourceRuleCode
          ? `From ${RULE_APPEARANCES[sourceRuleCode].origin}`
          : `Opened by ${action.createdBy.name}`
      }
      actions={canSetStatus && menu}
      scrollRef={scrollRef}
      footer={
        <CommentComposer actionId={actionId} onSent={() => scrollRef.current?.scrollToEnd()} />
      }
    >
      <ActionSummary action={action}>
        {canSetStatus && isUnfinished && (
          <Row wraps>
            {status === 'open' && (
              <Button
                isPill
                variant="tinted"
                icon="play"
                label="Start"
                isDisabled={isPending}
                onPress={() => setStatus('inProgress')}
              />
            )}
            <Button
              isPill
              icon="checkmark"
              label="Mark as done"
              isDisabled={isPending}
              onPress={() => setStatus('done')}
            />
          </Row>
        )}
      </ActionSummary>
      {action.openingFigure && (
        <FigureComparison actionId={actionId} openingFigure={action.openingFigure} />
      )}
      <CommentThread actionId={actionId} />
    </Screen>
  );
}

export function ActionDetailScreen({ route }: RouteProps<'ActionDetail'>): ReactElement {
  const { institutionId } = useSession();
  const action = useDocument(describeAction(institutionId, route.params.actionId));
  if (action.status === 'ready') return <ActionDetail action={action.data} />;
  return (
    <Screen title="Action">
      <PendingState status={action.status} />
    </Screen>
  );
}
