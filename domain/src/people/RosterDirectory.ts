import { compact } from 'es-toolkit';

import { applyEdits, findLinkLimitMessage, getLinkedIds, type MembershipEdit } from './links';
import { getEmailKey, getMemberKeys, getRollNumberKey } from './memberKeys';
import type { Membership, Role } from './types';

/** The memberships that a roster refers to, as they stand after each planned row. */
export class RosterDirectory {
  private readonly membershipById = new Map<string, Membership>();
  private readonly idByKey = new Map<string, string>();
  private readonly editById = new Map<string, MembershipEdit>();

  constructor(storedMemberships: Membership[]) {
    storedMemberships.forEach((membership) => this.indexMembership(membership));
  }

  findByRollNumber(rollNumber: string | null): Membership | undefined {
    return this.findByKey(getRollNumberKey(rollNumber));
  }

  findByEmail(role: Role, email: string | null): Membership | undefined {
    return this.findByKey(getEmailKey(role, email));
  }

  /** Applies all of `memberships`, or none and returns the message of the limit that they exceed. */
  applyChanges(memberships: Membership[]): string | null {
    const edits = memberships.map((next) => ({
      previous: this.membershipById.get(next.id) ?? null,
      next,
    }));
    const linked = compact(edits.flatMap(getLinkedIds).map((id) => this.membershipById.get(id)));
    const changedMemberships = applyEdits(edits, linked);
    const [limitMessage] = compact(changedMemberships.map(findLinkLimitMessage));
    if (limitMessage) return limitMessage;

    for (const next of changedMemberships) {
      const firstEdit = this.editById.get(next.id);
      const previous = firstEdit ? firstEdit.previous : this.membershipById.get(next.id);
      this.editById.set(next.id, { previous: previous ?? null, next });
      this.indexMembership(next);
    }
    return null;
  }

  /** One edit for each changed membership, from its stored to its final version. */
  getEdits(): MembershipEdit[] {
    return [...this.editById.values()];
  }

  private findByKey(key: string | null): Membership | undefined {
    const id = key && this.idByKey.get(key);
    return id ? this.membershipById.get(id) : undefined;
  }

  private indexMembership(membership: Membership): void {
    const previous = this.membershipById.get(membership.id);
    if (previous) getMemberKeys(previous).forEach((key) => this.idByKey.delete(key));
    getMemberKeys(membership).forEach((key) => this.idByKey.set(key, membership.id));
    this.membershipById.set(membership.id, membership);
  }
}
