import { z } from 'zod';
import { calendarDateSchema, createTextSchema, MAX_NOTE_LENGTH } from '../common';
import { tripSchema } from '../missions/missionRequest';
import { contactSchema, placeSchema } from '../places/place';
import { vehicleInputSchema } from '../vehicles/vehicle';
import { importFieldSchema, MAX_IMPORT_COLUMN_COUNT } from './importFields';

/** The field of each column, by column index. `null` leaves a column out. */
const columnMappingSchema = z.array(importFieldSchema.nullable()).max(MAX_IMPORT_COLUMN_COUNT);
export type ColumnMapping = z.infer<typeof columnMappingSchema>;

/** Replaces one field of one row. An address is replaced by a place. */
const correctionSchema = z.object({
  rowNumber: z.int(),
  field: importFieldSchema,
  value: z.union([createTextSchema(MAX_NOTE_LENGTH), placeSchema]),
});
export type ImportCorrection = z.infer<typeof correctionSchema>;

/** What the user has decided in the preview. */
export const importOptionsSchema = z.object({
  columnMapping: columnMappingSchema.nullable().default(null),
  /** The `value` of the selected choice, by question id. */
  answers: z.record(z.string(), z.string()).default({}),
  corrections: z.array(correctionSchema).default([]),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

/** The values for rows that have none of their own. */
export const transferDefaultsSchema = z.object({
  pickup: placeSchema.nullable().default(null),
  drop: placeSchema.nullable().default(null),
  pickupDate: calendarDateSchema.nullable().default(null),
  contact: contactSchema.nullable().default(null),
});
export type TransferDefaults = z.infer<typeof transferDefaultsSchema>;

export const MAX_HEADING_LENGTH = 200;

export const mappedHeadingSchema = z.object({
  heading: z.string().max(MAX_HEADING_LENGTH),
  field: importFieldSchema.nullable(),
});
export type MappedHeading = z.infer<typeof mappedHeadingSchema>;

const importColumnSchema = mappedHeadingSchema.extend({ sample: z.string() });
export type ImportColumn = z.infer<typeof importColumnSchema>;

/** An ambiguity that the user resolves once for the file: an encoding, a date order or a town. */
const importQuestionSchema = z.object({
  id: z.string(),
  title: z.string(),
  choices: z.array(z.object({ value: z.string(), label: z.string() })),
});
export type ImportQuestion = z.infer<typeof importQuestionSchema>;

const rowProblemSchema = z.object({
  message: z.string(),
  /** The field to correct, or `null` if the problem is in the file's structure. */
  field: importFieldSchema.nullable(),
  /** The field's current text. */
  text: z.string(),
  /** The question whose answer resolves the problem. */
  questionId: z.string().nullable(),
});
export type RowProblem = z.infer<typeof rowProblemSchema>;

const previewRowSchema = z.object({
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: z.int(),
  status: z.enum(['new', 'update', 'skipped', 'problem']),
  title: z.string(),
  description: z.string(),
  problem: rowProblemSchema.nullable(),
});
export type PreviewRow = z.infer<typeof previewRowSchema>;

export const importPreviewSchema = z.object({
  columns: z.array(importColumnSchema),
  questions: z.array(importQuestionSchema),
  /** Why no row can be imported. `rows` is then empty. */
  fileError: z.string().nullable(),
  rows: z.array(previewRowSchema),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const importedTransferSchema = z.object({ vehicle: vehicleInputSchema, trip: tripSchema });
export type ImportedTransfer = z.infer<typeof importedTransferSchema>;
