import { createHash } from 'node:crypto';

export interface Split<Row> {
  tuning: Row[];
  heldOut: Row[];
}

/** Splits rows about evenly by the SHA-256 of their key, whatever their order in the file. */
export function splitRows<Row>(rows: Row[], getKey: (row: Row) => string): Split<Row> {
  const isHeldOut = (row: Row): boolean =>
    createHash('sha256').update(getKey(row)).digest().readUInt8(0) % 2 === 1;
  return { tuning: rows.filter((row) => !isHeldOut(row)), heldOut: rows.filter(isHeldOut) };
}
