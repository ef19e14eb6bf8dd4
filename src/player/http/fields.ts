// Every field of a reply is optional, and numbers often come as text. An odd field reads as null,
// so that it never costs the rest of the reply.
import { z } from 'zod';

const SIZE = /^(\d+(?:[.,]\d+)?) ?([KMGT]?)(i?B)?$/i;
const SIZE_PREFIXES = ['', 'K', 'M', 'G', 'T'];

export function orNull<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return schema.nullable().catch(null);
}

const numberText = z.string().trim().min(1).transform(Number);

export const optionalText = orNull(z.string().min(1));
export const optionalFlag = orNull(z.union([z.boolean(), z.stringbool()]));
export const optionalNumber = orNull(z.union([z.number(), numberText]).pipe(z.number().min(0)));

export const optionalDate = orNull(
  z.iso.datetime({ offset: true }).transform((text) => new Date(text).toISOString()),
);

/** Reads "35247B" and "43 KB", in powers of 1000, and the disk's "18G", in powers of 1024. */
export const optionalBytes = orNull(
  z.union([z.number(), z.string()]).transform((value) => {
    const [, amount, prefix = '', unit = ''] = SIZE.exec(String(value).trim()) ?? [];
    if (amount === undefined) return null;
    const base = unit.toUpperCase() === 'B' ? 1000 : 1024;
    const bytes =
      Number(amount.replace(',', '.')) * base ** SIZE_PREFIXES.indexOf(prefix.toUpperCase());
    return Number.isFinite(bytes) ? Math.round(bytes) : null;
  }),
);

/** A list without the rows that cannot be read. */
export function readableRows<Row>(row: z.ZodType<Row>): z.ZodType<Row[]> {
  return z.array(orNull(row)).transform((rows) => rows.filter((value) => value !== null));
}

/** Undefined when the text is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
