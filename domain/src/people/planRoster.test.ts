import { range, uniqBy } from 'es-toolkit';

import { buildMembership, markRemoved } from './memberships';
import { parseRoster } from './parseRoster';
import { planRoster } from './planRoster';
import { resolveRoster } from './resolveRoster';
import type { RosterDefaults } from './schemas';
import type { Membership } from './types';

const HEADER = 'Name,Roll No,Email,Role,Programme,Section,Mentor,Parent Email';
const PROGRAMMES = [
  { id: 'cse', code: 'CSE', name: 'B.E. Computer Science' },
  { id: 'ece', code: 'ECE', name: 'B.E. Electronics' },
];
const MENTOR_LINE = 'Dr. Farida Iyer,,farida@c.example,faculty';

let idCount = 0;

function importLines(
  lines: string[],
  stored: Membership[] = [],
  defaultFields: Partial<RosterDefaults> = {},
) {
  const { rows } = parseRoster([
    { name: 'A', rows: [HEADER, ...lines].map((line) => line.split(',')) },
  ]);
  const { resolvedRows, errors } = resolveRoster(rows, {
    defaultRole: 'student',
    programmes: PROGRAMMES,
    faculty: stored.filter(({ role }) => role === 'faculty'),
  });
  const { outcomes, edits } = planRoster(resolvedRows, stored, {
    defaults: { role: 'student', programmeId: 'cse', batch: null, section: null, ...defaultFields },
    createMembership: (fields) =>
      buildMembership({ ...fields, id: `id${++idCount}`, institutionId: 'college', createdAt: 0 }),
  });
  const members = uniqBy([...edits.map(({ next }) => next), ...stored], ({ id }) => id);
  const faults = [
    ...errors.map(({ message }) => message),
    ...outcomes.filter(({ status }) => status === 'faulty').map(({ description }) => description),
  ];
  const findMember = (name: string) => members.find((member) => member.name === name);
  return { outcomes, edits, members, faults, findMember };
}

test('a rerun changes nothing', () => {
  const lines = ['Aditi,1,aditi@c.example,,ECE,A,farida@c.example,p@h.example', MENTOR_LINE];
  const rerun = importLines(lines, importLines(lines).members);
  expect(rerun).toMatchObject({
    edits: [],
    outcomes: [{ status: 'unchanged' }, { status: 'unchanged' }],
  });
});

test('says what changes in a stored student', () => {
  const { members } = importLines(['Aditi,1,,,,A']);
  expect(importLines(['Aditi,1,,,,b'], members).outcomes).toMatchObject([
    { status: 'changed', description: 'Section from A to B' },
  ]);
});

test('a blank cell and a default keep the stored values', () => {
  const { members } = importLines(['Aditi,1,aditi@c.example,,ECE,A']);
  expect(importLines(['Aditi,1'], members, { section: 'B' }).edits).toEqual([]);
});

test('matches a programme by its name without punctuation', () => {
  expect(importLines(['Aditi,1,,,BE Electronics']).members[0]?.programmeId).toBe('ece');
});

test('links a mentor whom a later row adds, by name', () => {
  const { findMember } = importLines(['Aditi,1,,,,,Dr Farida Iyer', MENTOR_LINE]);
  expect(findMember('Dr. Farida Iyer')?.menteeIds).toEqual([findMember('Aditi')?.id]);
});

test('gives siblings one parent', () => {
  const { members } = importLines(['Aditi,1,,,,,,p@h.example', 'Dev,2,,,,,,P@h.example']);
  expect(members.filter(({ role }) => role === 'parent')).toMatchObject([
    { linkedStudents: [{ name: 'Aditi' }, { name: 'Dev' }] },
  ]);
});

test("links a parent's own row to the child with its roll number", () => {
  const { findMember } = importLines(['Prakash,1,p@h.example,parent', 'Aditi,1']);
  expect(findMember('Prakash')?.linkedStudents).toMatchObject([{ name: 'Aditi' }]);
});

test('stops linking a parent e-mail that was filled down a whole class', () => {
  const { faults } = importLines(range(11).map((index) => `S${index},${index},,,,,,p@h.example`));
  expect(faults).toEqual(['Parent of S0 can be linked to at most 10 students.']);
});

test.each([
  [['Aditi,cs1', 'Dev,CS1'], 'Row 2 has the same roll number.'],
  [['Aditi,1,a@c.example', 'Dev,2,a@c.example'], 'Row 2 has the same e-mail.'],
  [['Aditi,,a@c.example'], 'The roll number is missing.'],
  [['Farida,7,,faculty'], 'The e-mail address is missing.'],
  [['Aditi,1,,,Civil'], 'No programme has the code or name "Civil".'],
  [['Aditi,1,,,,,Nobody'], 'No faculty member is named "Nobody".'],
  [['Aditi,1,,,,,no@c.example'], 'No faculty member has the e-mail no@c.example.'],
  [['Prakash,9,p@h.example,parent'], 'No student has the roll number 9.'],
  [
    ['Aditi,1,,,,,Rao', 'Rao,,a@c.example,faculty', 'Rao,,b@c.example,faculty'],
    `Several faculty members are named "Rao". Use the mentor's e-mail.`,
  ],
])('reports a fault in %j', (lines, expectedFault) => {
  expect(importLines(lines).faults).toEqual([expectedFault]);
});

test('needs a programme for a new student', () => {
  expect(importLines(['Aditi,1'], [], { programmeId: null }).faults[0]).toMatch(/programme/);
});

test("refuses another student's e-mail", () => {
  const { members } = importLines(['Aditi,1,a@c.example']);
  expect(importLines(['Dev,2,a@c.example'], members).faults).toEqual([
    'a@c.example belongs to Aditi (1).',
  ]);
});

test('does not restore a removed student', () => {
  const removedMembers = importLines(['Aditi,1']).members.map(markRemoved);
  expect(importLines(['Aditi,1'], removedMembers).faults[0]).toMatch(/was removed/);
});
