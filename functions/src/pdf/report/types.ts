import type { Branding } from '../logo';

/** A figure whose printed form differs from the value that a spreadsheet gets. */
export interface FormattedCell {
  value: string | number;
  text: string;
  isHighlighted?: boolean;
}

/** Null prints as "-" and is an empty cell in a spreadsheet. */
export type ReportCell = string | number | null | FormattedCell;

export interface ReportColumn {
  heading: string;
  /** Relative to the other columns; 1 by default. */
  width?: number;
  /** Figures, which are the default, are centred. */
  align?: 'left' | 'right';
}

export interface ReportRow {
  cells: ReportCell[];
  /** Successive rows with the same group share a band that names it. */
  group?: string;
  isSummary?: boolean;
}

export interface ReportTable {
  kind: 'table';
  columns: ReportColumn[];
  rows: ReportRow[];
  /** The heading of the column that holds the rows' groups in a spreadsheet. */
  groupHeading?: string;
  /** Without the extension. A table that has one is also written as a CSV file. */
  fileName?: string;
}

export interface ReportChart {
  kind: 'chart';
  /** States the finding. */
  title: string;
  seriesNames: string[];
  /** `values` has the order of `seriesNames`; null draws no bar. */
  categories: { label: string; values: (number | null)[]; target?: number }[];
  /** A whole number; there is a grid line at each whole number up to it. */
  maxValue: number;
}

export type ReportBlock =
  ReportTable | ReportChart | { kind: 'paragraph' | 'subheading' | 'note'; text: string };

export interface ReportSection {
  /** "Table 3.8.1". */
  label?: string;
  title: string;
  blocks: ReportBlock[];
}

/** A formal document with a cover, contents and numbered pages. */
export interface Report {
  institutionName: string;
  branding: Branding;
  /** "Accreditation evidence pack". */
  title: string;
  /** What it covers: a programme or a course, then the period. */
  subject: string;
  period: string;
  coverFacts: [label: string, value: string][];
  /** The roles that sign on the cover. */
  signatories: string[];
  sections: ReportSection[];
}
