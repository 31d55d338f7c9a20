import { type FigureField, type FigureOption, type FigureTable, PROGRAMME_TYPES } from './types';

/** The titles of NIRF's data tables 1 to 11. */
export const NIRF_TITLES = [
  'Sanctioned intake',
  'Student strength',
  'Placement and higher studies',
  'PhD students',
  'Capital expenditure',
  'Operating expenditure',
  'Patents',
  'Sponsored research',
  'Consultancy',
  'Accessibility',
  'Faculty',
];

export function buildOptions(...labels: string[]): FigureOption[] {
  return labels.map((label) => ({ value: label, label }));
}

export function buildCountField(id: string, label: string, group?: string): FigureField {
  return { id, label, group, kind: 'count' };
}

function buildAmountField(id: string, label: string): FigureField {
  return { id, label, kind: 'amount' };
}

function buildCarriedChoice(id: string, label: string, options: FigureOption[]): FigureField {
  return { id, label, kind: 'choice', options, isCarriedOver: true };
}

const BUILDING_COVERAGE_OPTIONS = buildOptions(
  'In more than 80% of the buildings',
  'In more than 60% of the buildings',
  'In more than 40% of the buildings',
  'In 40% of the buildings or fewer',
  'Not available',
);

const PROGRAMME_TYPE_OPTIONS = Object.entries(PROGRAMME_TYPES).map(([value, { label }]) => ({
  value,
  label,
}));

const REIMBURSEMENT = 'Full tuition reimbursed';
const EQUALS_TOTAL = {
  totalIds: ['studentCount'],
  relation: 'equals' as const,
  totalDescription: 'the total is',
};
const WITHIN_FINAL_YEAR = {
  totalIds: ['finalYearCount'],
  relation: 'atMost' as const,
  totalDescription: 'the final year has only',
};
const THREE_ACADEMIC_YEARS = { yearCount: 3, yearKind: 'academic' } as const;
const THREE_FINANCIAL_YEARS = { scope: 'college', yearCount: 3, yearKind: 'financial' } as const;
const REPORTING_YEAR = { yearCount: 1, yearKind: 'academic' } as const;

/** The inputs of NIRF tables 1 to 10. Table 11 is the faculty table. */
export const NIRF_TABLES: FigureTable[] = [
  {
    id: 'intake',
    title: 'Intake and admissions',
    nirfNumber: 1,
    scope: 'programme',
    yearCount: 6,
    yearKind: 'academic',
    fields: [
      buildCarriedChoice('programmeType', 'Programme type', PROGRAMME_TYPE_OPTIONS),
      { ...buildCountField('sanctionedIntake', 'Sanctioned intake'), isCarriedOver: true },
      buildCountField('admittedCount', 'Admitted to the first year'),
      { ...buildCountField('supernumeraryCount', 'Supernumerary admissions'), isOptional: true },
      {
        ...buildCountField('lateralEntryCount', 'Lateral entry'),
        hint: 'Students who joined this batch in its second year.',
        isOptional: true,
      },
    ],
  },
  {
    ...REPORTING_YEAR,
    id: 'strength',
    title: 'Student strength',
    nirfNumber: 2,
    scope: 'programmeType',
    fields: [
      buildCountField('studentCount', 'Total students'),
      buildCountField('maleCount', 'Male', 'Gender'),
      buildCountField('femaleCount', 'Female', 'Gender'),
      buildCountField('withinStateCount', 'Within the state', 'Region'),
      buildCountField('outsideStateCount', 'Outside the state', 'Region'),
      buildCountField('outsideCountryCount', 'Outside the country', 'Region'),
      buildCountField('economicallyBackwardCount', 'Economically backward', 'Category'),
      buildCountField('sociallyChallengedCount', 'Socially challenged', 'Category'),
      buildCountField('governmentFundedCount', 'By the government', REIMBURSEMENT),
      buildCountField('institutionFundedCount', 'By the institution', REIMBURSEMENT),
      buildCountField('privatelyFundedCount', 'By private bodies', REIMBURSEMENT),
      buildCountField('unfundedCount', 'Not reimbursed', REIMBURSEMENT),
    ],
    checks: [
      { ...EQUALS_TOTAL, partIds: ['maleCount', 'femaleCount'] },
      {
        ...EQUALS_TOTAL,
        partIds: ['withinStateCount', 'outsideStateCount', 'outsideCountryCount'],
      },
      {
        ...EQUALS_TOTAL,
        partIds: ['economicallyBackwardCount', 'sociallyChallengedCount'],
        relation: 'atMost',
      },
      {
        partIds: [
          'governmentFundedCount',
          'institutionFundedCount',
          'privatelyFundedCount',
          'unfundedCount',
        ],
        totalIds: ['economicallyBackwardCount', 'sociallyChallengedCount'],
        relation: 'equals',
        totalDescription: 'the two categories add up to',
      },
    ],
  },
  {
    ...THREE_ACADEMIC_YEARS,
    id: 'placement',
    title: 'Graduation and placement',
    nirfNumber: 3,
    scope: 'programme',
    fields: [
      buildCountField('finalYearCount', 'Final-year students'),
      buildCountField('graduatedCount', 'Graduated on time'),
      buildCountField('placedCount', 'Placed', 'After graduating'),
      buildCountField('higherStudiesCount', 'In higher studies', 'After graduating'),
      buildCountField('entrepreneurCount', 'Entrepreneurs', 'After graduating'),
    ],
    checks: [
      { ...WITHIN_FINAL_YEAR, partIds: ['graduatedCount'] },
      { ...WITHIN_FINAL_YEAR, partIds: ['placedCount', 'higherStudiesCount', 'entrepreneurCount'] },
    ],
  },
  {
    ...THREE_ACADEMIC_YEARS,
    id: 'salary',
    title: 'Median salary',
    nirfNumber: 3,
    scope: 'programmeType',
    fields: [buildAmountField('medianSalaryPaise', 'Median yearly salary')],
  },
  {
    ...REPORTING_YEAR,
    id: 'doctoralEnrolment',
    title: 'PhD students enrolled',
    nirfNumber: 4,
    scope: 'college',
    fields: [
      buildCountField('fullTimeScholarCount', 'Full-time'),
      buildCountField('partTimeScholarCount', 'Part-time'),
    ],
  },
  {
    ...THREE_ACADEMIC_YEARS,
    id: 'doctoralGraduates',
    title: 'PhD students graduated',
    nirfNumber: 4,
    scope: 'college',
    fields: [
      buildCountField('fullTimeDoctorateCount', 'Full-time'),
      buildCountField('partTimeDoctorateCount', 'Part-time'),
    ],
  },
  {
    ...THREE_FINANCIAL_YEARS,
    id: 'capitalExpenditure',
    title: 'Capital expenditure',
    nirfNumber: 5,
    fields: [
      buildAmountField('libraryPaise', 'Library'),
      buildAmountField('laboratoryPaise', 'Laboratory equipment'),
      buildAmountField('workshopsPaise', 'Workshops'),
      buildAmountField('otherAssetsPaise', 'Other assets'),
    ],
  },
  {
    ...THREE_FINANCIAL_YEARS,
    id: 'operatingExpenditure',
    title: 'Operating expenditure',
    nirfNumber: 6,
    fields: [
      buildAmountField('salariesPaise', 'Salaries'),
      buildAmountField('maintenancePaise', 'Maintenance and consumables'),
      buildAmountField('seminarsPaise', 'Seminars'),
    ],
  },
  {
    id: 'patents',
    title: 'Patents',
    nirfNumber: 7,
    scope: 'college',
    yearCount: 3,
    yearKind: 'calendar',
    fields: [
      buildCountField('publishedPatentCount', 'Published'),
      buildCountField('grantedPatentCount', 'Granted'),
    ],
  },
  {
    ...THREE_FINANCIAL_YEARS,
    id: 'sponsoredResearch',
    title: 'Sponsored research',
    nirfNumber: 8,
    fields: [
      buildCountField('researchProjectCount', 'Projects'),
      buildCountField('fundingAgencyCount', 'Funding agencies'),
      buildAmountField('researchPaise', 'Amount received'),
    ],
  },
  {
    ...THREE_FINANCIAL_YEARS,
    id: 'consultancy',
    title: 'Consultancy',
    nirfNumber: 9,
    fields: [
      buildCountField('consultancyProjectCount', 'Projects'),
      buildCountField('clientCount', 'Clients'),
      buildAmountField('consultancyPaise', 'Amount received'),
    ],
  },
  {
    ...REPORTING_YEAR,
    id: 'accessibility',
    title: 'Accessibility',
    nirfNumber: 10,
    scope: 'college',
    fields: [
      buildCarriedChoice('liftCoverage', 'Lifts and ramps', BUILDING_COVERAGE_OPTIONS),
      buildCarriedChoice('walkingAids', 'Walking aids and transport', buildOptions('Yes', 'No')),
      buildCarriedChoice('toiletCoverage', 'Accessible toilets', BUILDING_COVERAGE_OPTIONS),
    ],
  },
];
