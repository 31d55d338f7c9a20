import { compact } from 'es-toolkit';

import { applyEdits, findLinkLimitMessage, getLinkedIds, type MembershipEdit } from './links';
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
    return this.findByKey(`rollNumber ${rollNumber}`);
  }

  findByEmail(role: Role, email: string | null): Membership | undefined {
    return this.findByKey(`${role} ${email}`);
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

  private findByKey(key: string): Membership | undefined {
    return this.membershipById.get(this.idByKey.get(key) ?? '');
  }

  private indexMembership(membership: Membership): void {
    const { id, role, email, rollNumber } = membership;
    const previousEmail = this.membershipById.get(id)?.email;
    if (previousEmail) this.idByKey.delete(`${role} ${previousEmail}`);
    if (email !== null) this.idByKey.set(`${role} ${email}`, id);
    if (rollNumber !== null) this.idByKey.set(`rollNumber ${rollNumber}`, id);
    this.membershipById.set(id, membership);
  }
}
