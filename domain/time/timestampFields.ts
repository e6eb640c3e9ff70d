import { z } from 'zod';

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.number().int().nonnegative();

export type DocumentData = Record<string, unknown>;

/**
 * A top-level field whose name ends in "At" is a number of milliseconds in code, JSON and device
 * storage, and a Timestamp in Firestore, where the rules compare it with `request.time`.
 */
export function isTimestampField(fieldName: string): boolean {
  return fieldName.endsWith('At');
}

/** Returns a copy of `data` with `convert` applied to each timestamp field that has a value. */
export function mapTimestampFields(data: DocumentData, convert: (value: unknown) => unknown): DocumentData {
  return Object.fromEntries(
    Object.entries(data).map(([fieldName, value]) => [
      fieldName,
      isTimestampField(fieldName) && value !== null && value !== undefined ? convert(value) : value,
    ]),
  );
}
