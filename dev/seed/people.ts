import type { CommandInput } from '@sopan/domain/commands/commandTable';

import { getSeedEmail, SEED_IDS } from './ids';
import type { SeedStep } from './types';

/** New admissions and staff changes, so that the directory shows each status of a member. */
export const seedPeople: SeedStep = async ({ college: { admin, today }, runCommand }) => {
  async function invitePerson(
    fields: Partial<CommandInput<'invitePerson'>> & { name: string },
    daysAgo: number,
  ): Promise<string> {
    const defaults = {
      role: 'student',
      email: null,
      rollNumber: null,
      programmeId: SEED_IDS.programme,
      batch: today.slice(0, 4),
      section: 'A',
      mentorId: null,
      childId: null,
    } as const;
    const input = { ...defaults, ...fields };
    return (await runCommand(admin, 'invitePerson', input, { daysAgo })).membershipId;
  }

  await invitePerson(
    { name: 'Aarav Kamath', rollNumber: 'NEW001', email: getSeedEmail('aarav') },
    2,
  );
  await invitePerson({ name: 'Abhinaya Selvam', rollNumber: 'NEW002' }, 1);
  // The mail sink refuses recipients that start with "rejected".
  await invitePerson(
    { role: 'faculty', name: 'Dr. Leena Mathew', email: getSeedEmail('rejected.leena') },
    1,
  );
  const membershipId = await invitePerson(
    { role: 'faculty', name: 'Prof. Vinod Shetty', email: getSeedEmail('vinod') },
    20,
  );
  await runCommand(admin, 'removePerson', { membershipId }, { daysAgo: 6 });
};
