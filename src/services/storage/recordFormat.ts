import { z } from 'zod';

import { parseJson } from '../../utils/parseJson';

export interface RecordFormat<T> {
  /** The storage key of a single value, or the key prefix of a collection. */
  name: string;
  version: number;
  schema: z.ZodType<T>;
}

export type UnreadableReason = 'corrupt' | 'newer_version' | 'read_failed';

export type ReadResult<T> =
  | { kind: 'found'; record: T }
  | { kind: 'not_found' }
  | { kind: 'unreadable'; reason: UnreadableReason };

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown() });

/** Throws if `record` violates its schema, so that nothing is stored that cannot be read back. */
export function serializeRecord<T>(format: RecordFormat<T>, record: T): string {
  return JSON.stringify({ version: format.version, data: format.schema.parse(record) });
}

export function deserializeRecord<T>(format: RecordFormat<T>, text: string | null): ReadResult<T> {
  if (text === null) return { kind: 'not_found' };

  const envelope = envelopeSchema.safeParse(parseJson(text));
  if (!envelope.success) return { kind: 'unreadable', reason: 'corrupt' };
  if (envelope.data.version > format.version) {
    return { kind: 'unreadable', reason: 'newer_version' };
  }

  const record = format.schema.safeParse(envelope.data.data);
  return record.success
    ? { kind: 'found', record: record.data }
    : { kind: 'unreadable', reason: 'corrupt' };
}
