import type { Feature } from '../../navigation/feature';
import { HomeScreen } from './HomeScreen';
import { NeedsAttentionCard } from './NeedsAttentionCard';

export const homeFeature: Feature = {
  tabs: { Home: { component: HomeScreen } },
  homeCards: { needsAttention: NeedsAttentionCard },
};
