import { MAX_ACTION_TITLE_LENGTH } from '@sopan/domain/actions/commands';
import { canActOnRecommendation } from '@sopan/domain/actions/permissions';
import type { Finding, Recommendation } from '@sopan/domain/recommendations/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/types';
import { useColors } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';

export function NextStepBox({ finding }: { finding: Finding }): ReactElement {
  const backgroundColor = useColors().background;
  return (
    <View
      accessible
      aria-label={`Next step: ${finding.nextStep}`}
      style={[styles.box, { backgroundColor }]}
    >
      <Text>{finding.nextStep}</Text>
    </View>
  );
}

interface FindingActionButtonProps {
  recommendation: Recommendation;
  finding: Finding;
  variant: 'primary' | 'tinted';
}

/** Opens the finding's action, or the form that creates it. */
export function FindingActionButton({
  recommendation,
  finding,
  variant,
}: FindingActionButtonProps): ReactElement | null {
  const { membership, isModuleEnabled } = useSession();
  const navigation = useAppNavigation();
  if (!isModuleEnabled('actions')) return null;

  const actionId = recommendation.actionIdByFindingId?.[finding.id];
  if (actionId !== undefined) {
    return (
      <Button
        isPill
        variant="secondary"
        icon="checkmark-circle"
        label="View action"
        accessibilityLabel={`View action: ${finding.title}`}
        onPress={() => navigation.navigate('ActionDetail', { actionId })}
      />
    );
  }
  if (!canActOnRecommendation(membership, recommendation)) return null;
  return (
    <Button
      isPill
      variant={variant}
      icon="flag"
      label="Create action"
      accessibilityLabel={`Create action: ${finding.title}`}
      onPress={() =>
        navigation.navigate('ActionForm', {
          subject: finding.subject,
          title: finding.nextStep.slice(0, MAX_ACTION_TITLE_LENGTH),
          description: finding.evidence,
          source: { recommendationId: recommendation.id, findingId: finding.id },
        })
      }
    />
  );
}

const styles = StyleSheet.create({ box: { padding: spacing.md, borderRadius: radii.input } });
