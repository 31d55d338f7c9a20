import type { HomeCardId } from '@sopan/domain/institution/homeCards';
import type { ModuleName } from '@sopan/domain/institution/types';
import type { Role } from '@sopan/domain/people/types';
import { sortBy } from 'es-toolkit';
import { type ComponentType, createContext, type ReactNode } from 'react';

import type { IconName } from '../components/Icon';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { type Session, useSession } from '../hooks/useSession';
import type { Tone } from '../theme/colors';
import type { PlainRouteName, RouteName, RouteProps, TabName } from './types';

export interface Audience {
  /** Every role when omitted. */
  roles?: readonly Role[];
  moduleName?: ModuleName;
}

export interface Slot<Props = object> extends Audience {
  component: ComponentType<Props>;
  /** Lower comes first; the default is 50. */
  order?: number;
}

interface LinkRow extends Audience {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  routeName: PlainRouteName;
  order?: number;
}

/** A row that opens a route, or a component that renders its own `ListRow`. */
export type FeatureRow<Section> = { section: Section } & (LinkRow | Slot);

export const COLLEGE_SECTIONS = {
  academics: 'Academics',
  people: 'People',
  office: 'Office',
  reports: 'Reports',
  settings: 'Settings',
};

export const YOU_SECTIONS = { activity: 'At college', phone: 'This phone', account: 'Account' };

/** What one area adds to the app. The shell reads these and imports no area's screens. */
export interface Feature {
  screens?: { [Name in RouteName]?: Audience & { component: ComponentType<RouteProps<Name>> } };
  tabs?: Partial<Record<TabName, Slot>>;
  homeCards?: Partial<Record<HomeCardId, ComponentType>>;
  /** Receives Home's cards as `children`, to show below itself or to hold back. */
  homeLeads?: Slot<{ children: ReactNode }>[];
  /** Each renders an `AttentionRow` under "Needs you today", or nothing. */
  attentionRows?: Slot[];
  homeHeaderActions?: Slot[];
  collegeRows?: FeatureRow<keyof typeof COLLEGE_SECTIONS>[];
  youRows?: FeatureRow<keyof typeof YOU_SECTIONS>[];
  /** Mounted while a membership is active, outside any screen. */
  sessionTasks?: Slot[];
  /** Wraps everything while a user is signed in, with or without a membership. */
  UserProvider?: ComponentType<{ userId: string; children: ReactNode }>;
  /** Mounted inside every `UserProvider`. It has no session. */
  UserTask?: ComponentType<{ userId: string }>;
  /** Shown on the membership picker and the no-membership screen. It has no session. */
  MembershipNotice?: ComponentType;
}

const DEFAULT_ORDER = 50;

export const FeaturesContext = createContext<Feature[] | null>(null);

export function useFeatures(): Feature[] {
  return useRequiredContext(FeaturesContext, 'FeaturesContext');
}

export function isInAudience(session: Session, { roles, moduleName }: Audience): boolean {
  const hasRole = roles?.includes(session.role) ?? true;
  return hasRole && (moduleName === undefined || session.isModuleEnabled(moduleName));
}

/** The entries that the session may see, in order, each with a key that outlasts module changes. */
export function useFeatureEntries<Entry extends Audience & { order?: number }>(
  selectEntries: (feature: Feature) => Entry[] | undefined,
): (Entry & { key: number })[] {
  const session = useSession();
  const entries = useFeatures()
    .flatMap((feature) => selectEntries(feature) ?? [])
    .map((entry, key) => ({ ...entry, key }))
    .filter((entry) => isInAudience(session, entry));
  return sortBy(entries, [(entry) => entry.order ?? DEFAULT_ORDER]);
}
