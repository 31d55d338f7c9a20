import { PAISE_PER_RUPEE } from '@sopan/domain/fees/money';
import { countProgrammeFaculty, sortFacultyRecords } from '@sopan/domain/ranking/faculty';
import { getDefaultReportingYear } from '@sopan/domain/ranking/figures';
import { STUDY_YEARS } from '@sopan/domain/ranking/tables';
import {
  COLLEGE_SCOPE_ID,
  FACULTY_TABLE_ID,
  type FacultyRecord,
  facultyTableCollection,
  type FigureValues,
  yearlyFiguresCollection,
} from '@sopan/domain/ranking/types';
import { getReference } from '@sopan/functions/database';
import { range } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { CATALOGUE } from './core/catalogue';
import type { SeedStep } from './types';

const PAISE_PER_LAKH = 100_000 * PAISE_PER_RUPEE;
const FACULTY_PER_PROGRAMME = 21;
const GIVEN_NAMES = ['Asha', 'Ravi', 'Deepa', 'Farhan', 'Nandini', 'Prakash', 'Rekha', 'Tarun'];
const FAMILY_NAMES = ['Rao', 'Shetty', 'Pillai', 'Khan', 'Joshi', "D'Souza", 'Reddy'];

/** The first six of a programme are those who sign in; the others only appear in this table. */
function buildFacultyRecords(reportingYear: number): FacultyRecord[] {
  return CATALOGUE.flatMap(({ id: programmeId, facultyNames }, programmeIndex) =>
    range(FACULTY_PER_PROGRAMME).map((index) => {
      const serial = programmeIndex * FACULTY_PER_PROGRAMME + index;
      const serviceYears = Math.round((FACULTY_PER_PROGRAMME - index - 1) * 0.7);
      const values = {
        name: facultyNames[index] ?? `${GIVEN_NAMES[serial % 8]} ${FAMILY_NAMES[serial % 7]}`,
        age: 30 + Math.round(serviceYears * 1.5),
        designation: index < 2 ? 'Professor' : `${index < 5 ? 'Associate' : 'Assistant'} Professor`,
        gender: (index < facultyNames.length ? index : serial) % 2 === 0 ? 'Female' : 'Male',
        qualification: index < 2 || index % 5 === 2 ? 'Ph.D' : 'M.Tech',
        experienceMonths: 30 + serviceYears * 17,
        currentlyWorking: 'Yes',
        joiningDate: `${reportingYear - serviceYears}-07-16`,
        leavingDate: null,
        associationType: 'Regular',
      };
      return { id: `${programmeId}-${index}`, programmeId, values };
    }),
  );
}

/** `age` is the number of years before the reporting year; `shortfall` weakens a programme. */
function buildProgrammeValues(age: number, shortfall: number): FigureValues {
  const intake = {
    programmeType: 'ug4',
    sanctionedIntake: 120,
    admittedCount: 120 - 3 * age - shortfall,
    supernumeraryCount: age % 2,
    lateralEntryCount: 6 + age,
  };
  if (age > 2) return intake;
  const performance = STUDY_YEARS.flatMap((studyYear) => [
    [`year${studyYear}AppearedCount`, 118 - age - shortfall],
    [`year${studyYear}PromotedCount`, 109 + studyYear - 3 * age - shortfall],
    [`year${studyYear}MeanGpa`, (745 + 12 * studyYear - 14 * age - 2 * shortfall) / 100],
  ]);
  return {
    ...intake,
    ...Object.fromEntries(performance),
    finalYearCount: 116 - 2 * age - shortfall,
    graduatedCount: 106 - 6 * age - shortfall,
    placedCount: 88 - 9 * age - shortfall,
    higherStudiesCount: 9 + age,
    entrepreneurCount: 2,
  };
}

/** Consultancy and the latest patents stay empty, so that the screen has work left to show. */
function buildCollegeValues(age: number): FigureValues {
  const toPaise = (lakhs: number): number => Math.round(lakhs * (10 - age) * PAISE_PER_LAKH) / 10;
  return {
    fullTimeScholarCount: 6,
    partTimeScholarCount: 14,
    fullTimeDoctorateCount: 2,
    partTimeDoctorateCount: 4 - age,
    libraryPaise: toPaise(18.4),
    laboratoryPaise: toPaise(96.5),
    workshopsPaise: toPaise(7.2),
    otherAssetsPaise: toPaise(41),
    salariesPaise: toPaise(612),
    maintenancePaise: toPaise(148),
    seminarsPaise: toPaise(9.6),
    ...(age > 0 && { publishedPatentCount: 9 - 2 * age, grantedPatentCount: 3 - age }),
    researchProjectCount: 7 - age,
    fundingAgencyCount: 4,
    researchPaise: toPaise(54.3),
    liftCoverage: 'In more than 80% of the buildings',
    walkingAids: 'Yes',
    toiletCoverage: 'In more than 60% of the buildings',
  };
}

const STUDENT_STRENGTH = {
  studentCount: 940,
  maleCount: 552,
  femaleCount: 388,
  withinStateCount: 801,
  outsideStateCount: 133,
  outsideCountryCount: 6,
  economicallyBackwardCount: 140,
  sociallyChallengedCount: 310,
  governmentFundedCount: 262,
  institutionFundedCount: 38,
  privatelyFundedCount: 21,
  unfundedCount: 129,
};

/** One batch instead of some sixty commands, which would slow every start-up. */
export const seedRanking: SeedStep = async ({ college: { institution, today } }) => {
  const reportingYear = getDefaultReportingYear(today);
  const records = buildFacultyRecords(reportingYear);
  const batch = getFirestore().batch();
  const writeScope = (
    scopeId: string,
    yearCount: number,
    buildValues: (age: number) => FigureValues,
  ): void => {
    const years = range(yearCount).map((age) => [reportingYear - age, buildValues(age)]);
    const path = yearlyFiguresCollection.getDocumentPath(institution.id, scopeId);
    batch.set(getReference(path), { scopeId, valuesByYear: Object.fromEntries(years) });
  };

  writeScope(COLLEGE_SCOPE_ID, 3, buildCollegeValues);
  writeScope('ug4', 3, (age) => ({
    ...(age === 0 && STUDENT_STRENGTH),
    medianSalaryPaise: ((62 - 6 * age) * PAISE_PER_LAKH) / 10,
  }));
  CATALOGUE.forEach(({ id }, index) =>
    writeScope(id, 6, (age) => ({
      ...buildProgrammeValues(age, 8 * index),
      ...(age < 3 && countProgrammeFaculty(records, id, reportingYear - age)),
    })),
  );
  const tablePath = facultyTableCollection.getDocumentPath(institution.id, FACULTY_TABLE_ID);
  batch.set(getReference(tablePath), { records: sortFacultyRecords(records) });
  await batch.commit();
};
