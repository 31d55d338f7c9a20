import type { CommandInput, CommandName, CommandResult } from '@sopan/domain/commands/commandTable';
import type { CalendarDate } from '@sopan/domain/dates';
import type { Institution, Programme, Term } from '@sopan/domain/institution/types';
import type { Dependencies } from '@sopan/functions/dependencies';

import type { CourseFixture } from '../fixtures/courses';
import type { Member } from '../fixtures/members';
import type { Random } from './random';

export interface SeededPeople {
  admin: Member;
  faculty: Member;
  student: Member;
  strugglingStudent: Member;
  parent: Member;
  facultyMembers: Member[];
  students: Member[];
  parents: Member[];
}

export interface SeededCollege extends SeededPeople {
  institution: Institution;
  today: CalendarDate;
  currentTerm: Term;
  /** Closed. */
  pastTerm: Term;
  programmes: Programme[];
  /** Of both terms. */
  courses: CourseFixture[];
}

export interface SeedContext {
  college: SeededCollege;
  dependencies: Dependencies;
  random: Random;
  /** Runs a real command. `daysAgo` sets the server's clock back for it. */
  runCommand: <Name extends CommandName>(
    member: Member,
    commandName: Name,
    input: CommandInput<Name>,
    options?: { daysAgo: number },
  ) => Promise<CommandResult<Name>>;
}

export type SeedStep = (context: SeedContext) => Promise<void>;
