import * as yup from 'yup';

export const MAX_FILE_SIZE_BYTES = 5 * 1024 * 1024;
export const FILE_TOO_LARGE_MESSAGE = 'This file is larger than the 5 MB limit.';

/** A file on its way to a command. */
export const uploadedFileSchema = yup.object({
  fileName: yup.string().required().max(255),
  base64: yup
    .string()
    .required('This file is empty.')
    .max(Math.ceil(MAX_FILE_SIZE_BYTES / 3) * 4, FILE_TOO_LARGE_MESSAGE),
});

export type UploadedFile = yup.InferType<typeof uploadedFileSchema>;

/** A file on its way to the phone, behind a link that expires. */
export interface FileLink {
  url: string;
  fileName: string;
  contentType: string;
  expiresAt: number;
}

/** A worksheet as trimmed text. `rows[0]` is row 1 of the file; an empty cell is "". */
export interface Worksheet {
  name: string;
  rows: string[][];
}

/** A table to export. A string is always written as text, never as a formula. */
export interface ExportTable {
  name: string;
  rows: (string | number | null)[][];
}

export const EXPORT_FORMATS = ['xlsx', 'csv'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];
