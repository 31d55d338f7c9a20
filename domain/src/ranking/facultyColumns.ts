/** The headings that an imported faculty table may use; NIRF's own are among them. */
export const FACULTY_HEADINGS = {
  name: ['Name', 'Faculty Name', 'Name of the Faculty', 'Name of Faculty', 'Full Name'],
  age: ['Age', 'Age in Years'],
  designation: ['Designation', 'Present Designation', 'Post'],
  gender: ['Gender', 'Sex'],
  qualification: ['Qualification', 'Highest Qualification', 'Highest Degree'],
  experienceMonths: ['Experience in Months', 'Experience Months', 'Total Experience in Months'],
  currentlyWorking: [
    'Currently Working',
    'Currently Working with Institution',
    'Currently Associated',
  ],
  joiningDate: ['Joining Date', 'Date of Joining', 'DOJ'],
  leavingDate: ['Leaving Date', 'Date of Leaving', 'DOL'],
  associationType: ['Association Type', 'Nature of Association', 'Association'],
  programme: ['Programme', 'Program', 'Department', 'Dept', 'Branch'],
};

export type FacultyColumn = keyof typeof FACULTY_HEADINGS;

/** Other spellings of the options in `FACULTY_FIELDS`. */
export const OPTION_SYNONYMS: Record<string, string[]> = {
  Female: ['F'],
  Male: ['M'],
  Other: ['Others', 'Transgender'],
  Yes: ['Y', 'True'],
  No: ['N', 'False'],
  Regular: ['Permanent'],
  Contractual: ['Contract', 'Ad hoc', 'Adhoc / Contractual', 'Temporary'],
  Visiting: ['Guest', 'Adjunct'],
};
