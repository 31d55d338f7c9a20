import { addCalendarDays } from '@sopan/domain/dates';
import type { LeaveType } from '@sopan/domain/leave/types';

import type { Member } from '../fixtures/members';
import type { SeedStep } from './types';

interface SeedRequest {
  applicant: Member | undefined;
  type: LeaveType;
  /** The first and last day, counted from today. */
  dayOffsets: [number, number];
  reason: string;
  decision?: ['approved' | 'rejected', note: string];
}

export const seedLeave: SeedStep = async ({ college, runCommand }) => {
  const { admin, faculty, student, strugglingStudent, students, facultyMembers, today } = college;
  const requests: SeedRequest[] = [
    {
      applicant: student,
      type: 'duty',
      dayOffsets: [-30, -28],
      reason: 'Smart India Hackathon final in Pune.',
      decision: ['approved', 'Well done on qualifying. Collect the lab sheet when you are back.'],
    },
    {
      applicant: student,
      type: 'casual',
      dayOffsets: [-12, -12],
      reason: "My cousin's engagement.",
      decision: ['rejected', 'This is the day of the lab test.'],
    },
    {
      applicant: student,
      type: 'casual',
      dayOffsets: [9, 10],
      reason: "My sister's wedding in Mysuru.",
    },
    {
      applicant: strugglingStudent,
      type: 'medical',
      dayOffsets: [-21, -16],
      reason: 'Dengue. The discharge summary is with the office.',
      decision: ['approved', 'Get well soon.'],
    },
    {
      applicant: strugglingStudent,
      type: 'medical',
      dayOffsets: [3, 5],
      reason: 'Follow-up tests at the district hospital.',
    },
    {
      applicant: students[5],
      type: 'duty',
      dayOffsets: [-1, 2],
      reason: 'University basketball tournament.',
      decision: ['approved', ''],
    },
    {
      applicant: faculty,
      type: 'duty',
      dayOffsets: [-40, -39],
      reason: 'Valuation duty at the university.',
      decision: ['approved', ''],
    },
    {
      applicant: facultyMembers[3],
      type: 'casual',
      dayOffsets: [4, 4],
      reason: 'House registration.',
    },
    {
      applicant: facultyMembers[5],
      type: 'duty',
      dayOffsets: [12, 14],
      reason: 'Presenting a paper at IIT Madras.',
    },
  ];

  for (const { applicant, type, dayOffsets, reason, decision } of requests) {
    if (!applicant) throw new Error(`the seed has no applicant for reason="${reason}"`);
    const approver = applicant.role === 'student' ? faculty : admin;
    const daysAgo = Math.max(3 - dayOffsets[0], 1);
    const fromDate = addCalendarDays(today, dayOffsets[0]);
    const toDate = addCalendarDays(today, dayOffsets[1]);
    const input = { type, fromDate, toDate, reason, approverId: approver.id };
    const { leaveRequestId } = await runCommand(applicant, 'applyForLeave', input, { daysAgo });
    if (!decision) continue;
    const decisionInput = { leaveRequestId, decision: decision[0], decisionNote: decision[1] };
    await runCommand(approver, 'decideLeave', decisionInput, { daysAgo: daysAgo - 1 });
  }
};
