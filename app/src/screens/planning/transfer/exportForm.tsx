import type { ExportFormat, FileLink } from '@sopan/domain/files/types';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { Option } from '../../../components/Chip';
import { FormFooter } from '../../../components/form/FormStatus';
import type { SubmitForm } from '../../../components/form/useSubmitForm';
import { useFiles } from '../../../hooks/useFiles';
import { PendingEditsBanner } from '../PlanBanners';
import { usePendingEditCount } from '../usePlanData';

export const FORMAT_OPTIONS: Option<ExportFormat>[] = [
  { value: 'xlsx', label: 'Excel' },
  { value: 'csv', label: 'CSV' },
];

interface ExportOptions {
  shouldSubmit: () => boolean;
  onSuccess: (link: FileLink) => void;
}

/** Shares the exported file, and exports only once every edit on this phone is stored. */
export function useExportOptions(courseId: string): ExportOptions {
  const { shareFile } = useFiles();
  const pendingEditCount = usePendingEditCount(courseId);
  return { shouldSubmit: () => pendingEditCount === 0, onSuccess: (link) => void shareFile(link) };
}

interface ExportFooterProps<Values extends FieldValues> {
  courseId: string;
  form: SubmitForm<Values>;
}

export function ExportFooter<Values extends FieldValues>({
  courseId,
  form,
}: ExportFooterProps<Values>): ReactElement {
  return (
    <>
      <PendingEditsBanner editCount={usePendingEditCount(courseId)} />
      <FormFooter form={form} submitLabel="Export and share" />
    </>
  );
}
