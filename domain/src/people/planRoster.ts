import { compact, uniqBy, upperFirst } from 'es-toolkit';

import { type MembershipEdit, toPersonReference } from './links';
import { getEmailKey, getMemberKeys } from './memberKeys';
import { changeEmail, describeChanges, formatPerson } from './memberships';
import { RosterDirectory } from './RosterDirectory';
import type { ResolvedRosterRow, RosterRowOutcome } from './rosterTypes';
import type { RosterDefaults } from './schemas';
import { type Membership, ROLE_LABELS } from './types';

export interface RosterPlanOptions {
  defaults: RosterDefaults;
  createMembership: (fields: Pick<Membership, 'role' | 'name' | 'email'>) => Membership;
}

interface PlanContext extends RosterPlanOptions {
  directory: RosterDirectory;
}

interface RowPlan {
  isNew: boolean;
  changes: string[];
  memberships: Membership[];
}

/** A plan, or the user's message about why the row is faulty. */
type RowResult = RowPlan | string;

function describeRemoved(membership: Membership): string {
  return `${formatPerson(membership)} was removed. Restore them from People first.`;
}

function linkParents(plan: RowPlan, student: Membership, parents: Membership[]): RowResult {
  const newParents = parents.filter(({ id }) => !student.parentIds.includes(id));
  const removedParent = newParents.find(({ status }) => status === 'removed');
  if (removedParent) return describeRemoved(removedParent);
  const parentIds = [...student.parentIds, ...newParents.map(({ id }) => id)];
  const linkChanges = newParents.map(({ email }) => `parent ${email} linked to ${student.name}`);
  return {
    isNew: plan.isNew,
    changes: [...plan.changes, ...linkChanges],
    memberships: uniqBy(
      [{ ...student, parentIds }, ...newParents, ...plan.memberships],
      ({ id }) => id,
    ),
  };
}

/** A blank cell keeps the stored value, and a default fills only what is still empty. */
function planStudent(row: ResolvedRosterRow, context: PlanContext): RowResult {
  const { directory, defaults, createMembership } = context;
  const stored = directory.findByRollNumber(row.rollNumber);
  if (stored?.status === 'removed') return describeRemoved(stored);
  const emailHolder = directory.findByEmail('student', row.email);
  if (emailHolder && emailHolder.id !== stored?.id) {
    return `${row.email} belongs to ${formatPerson(emailHolder)}.`;
  }
  const mentor = directory.findByEmail('faculty', row.mentorEmail);
  if (row.mentorEmail && !mentor) return `No faculty member has the e-mail ${row.mentorEmail}.`;
  if (mentor?.status === 'removed') return describeRemoved(mentor);

  const previous = stored ?? createMembership({ role: 'student', name: row.name, email: null });
  const student: Membership = {
    ...changeEmail(previous, row.email ?? previous.email),
    name: row.name,
    rollNumber: row.rollNumber,
    programmeId: row.programmeId ?? previous.programmeId ?? defaults.programmeId,
    batch: row.batch ?? previous.batch ?? defaults.batch,
    section: row.section ?? previous.section ?? defaults.section,
    mentor: mentor ? toPersonReference(mentor) : previous.mentor,
  };
  if (student.programmeId === null) {
    return 'The programme is missing. Choose one for the rows that lack it.';
  }
  const changes = describeChanges(previous, student);
  const parents = row.parents.map(
    ({ name, email }) =>
      directory.findByEmail('parent', email) ??
      createMembership({ role: 'parent', name: name ?? `Parent of ${row.name}`, email }),
  );
  return linkParents({ isNew: !stored, changes, memberships: [] }, student, parents);
}

function planStaffOrParent(row: ResolvedRosterRow, context: PlanContext): RowResult {
  const { role, name, email, rollNumber } = row;
  const stored = context.directory.findByEmail(role, email);
  if (stored?.status === 'removed') return describeRemoved(stored);
  const person = stored ? { ...stored, name } : context.createMembership({ role, name, email });
  const changes = stored ? describeChanges(stored, person) : [];
  const plan = { isNew: !stored, changes, memberships: [person] };
  if (role !== 'parent' || rollNumber === null) return plan;

  const child = context.directory.findByRollNumber(rollNumber);
  if (!child) return `No student has the roll number ${rollNumber}.`;
  return child.status === 'removed' ? describeRemoved(child) : linkParents(plan, child, [person]);
}

function applyRow(row: ResolvedRosterRow, context: PlanContext): RosterRowOutcome {
  const { sheetName, rowNumber, name, role, rollNumber, email } = row;
  const outcome = { sheetName, rowNumber, name };
  const plan = role === 'student' ? planStudent(row, context) : planStaffOrParent(row, context);
  if (typeof plan === 'string') return { ...outcome, status: 'faulty', description: plan };
  const limitMessage = context.directory.applyChanges(plan.memberships);
  if (limitMessage) return { ...outcome, status: 'faulty', description: limitMessage };

  if (!plan.isNew && plan.changes.length > 0) {
    return { ...outcome, status: 'changed', description: upperFirst(plan.changes.join('; ')) };
  }
  const identifiers = compact([ROLE_LABELS[role], role === 'student' && rollNumber, email]);
  const status = plan.isNew ? 'new' : 'unchanged';
  return { ...outcome, status, description: identifiers.join(' · ') };
}

/** The keys of every member whom `rows` name. */
export function listRosterKeys(rows: ResolvedRosterRow[]): (string | null)[] {
  return rows.flatMap((row) => [
    ...getMemberKeys(row),
    getEmailKey('faculty', row.mentorEmail),
    ...row.parents.map(({ email }) => getEmailKey('parent', email)),
  ]);
}

/**
 * Matches a student by roll number and anyone else by role and e-mail, so that a rerun changes
 * nothing. `storedMemberships` are the holders of `listRosterKeys(rows)`.
 * `outcomes` has the order of `rows`.
 */
export function planRoster(
  rows: ResolvedRosterRow[],
  storedMemberships: Membership[],
  options: RosterPlanOptions,
): { outcomes: RosterRowOutcome[]; edits: MembershipEdit[] } {
  const directory = new RosterDirectory(storedMemberships);
  const outcomes = rows.map((row) => applyRow(row, { ...options, directory }));
  return { outcomes, edits: directory.getEdits() };
}
