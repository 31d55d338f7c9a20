import { getStateFromPath } from '@react-navigation/native';
import { LINK_PATTERNS, type LinkRouteName } from '@sopan/domain/links';
import type { MembershipSummary } from '@sopan/domain/people/types';
import { idSchema } from '@sopan/domain/schemas';

export interface AppLink {
  /** One of `LINK_PATTERNS` with its ids filled in; null only switches the membership. */
  path: string | null;
  institutionId?: string | null;
  membershipId?: string | null;
}

export interface LinkTarget {
  routeName: LinkRouteName;
  params: Record<string, string>;
}

const URL_PATTERN = /^sopan:\/\/\/?([^?#]+)(?:\?([^#]*))?/i;

/** Returns null for a URL of another scheme, or one without a path. */
export function parseLinkUrl(url: string): AppLink | null {
  const [, path, query = ''] = URL_PATTERN.exec(url) ?? [];
  if (path === undefined) return null;
  const params = new URLSearchParams(query);
  return {
    path,
    institutionId: params.get('institutionId'),
    membershipId: params.get('membershipId'),
  };
}

/** Returns null when `path` matches no pattern, or holds an id that could address another path. */
export function findLinkTarget(path: string): LinkTarget | null {
  if (!/^[\w/-]+$/.test(path)) return null;
  const route = getStateFromPath(path, { screens: LINK_PATTERNS })?.routes[0];
  const params = (route?.params ?? {}) as Record<string, string>;
  if (!route || !Object.values(params).every((id) => idSchema.isValidSync(id))) return null;
  return { routeName: route.name as LinkRouteName, params };
}

/** The membership to open `link` in; undefined when the user has none in its institution. */
export function findLinkMembership(
  link: AppLink,
  memberships: MembershipSummary[],
  activeMembership: MembershipSummary | null,
): MembershipSummary | undefined {
  const candidates = [...(activeMembership ? [activeMembership] : []), ...memberships].filter(
    ({ institutionId }) => !link.institutionId || institutionId === link.institutionId,
  );
  return candidates.find(({ id }) => id === link.membershipId) ?? candidates[0];
}
