import type { CalendarDate } from '@sopan/domain/dates';
import { formatAcademicYear, getAcademicYear } from '@sopan/domain/fees/academicYears';
import type { AcademicYear } from '@sopan/domain/fees/types';
import { range } from 'es-toolkit';

import type { Option } from '../../../components/Chip';

const ARREARS_YEAR_COUNT = 5;

export function toYearOption(academicYear: AcademicYear): Option<AcademicYear> {
  return { value: academicYear, label: formatAcademicYear(academicYear) };
}

/** From next year back to the oldest year of arrears. */
export function listBillableYearOptions(today: CalendarDate): Option<AcademicYear>[] {
  const year = getAcademicYear(today);
  return range(year + 1, year - ARREARS_YEAR_COUNT - 1, -1).map(toYearOption);
}
