import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

/** Reads a CSV file with a header row and validates each row against `rowSchema`. */
export function readCsv<Row>(
  directory: string,
  fileName: string,
  rowSchema: z.ZodType<Row>,
): Row[] {
  const records = parse(readFileSync(join(directory, fileName)), {
    columns: true,
    bom: true,
    skipEmptyLines: true,
  });
  return records.map((record, index) => {
    const result = rowSchema.safeParse(record);
    if (!result.success) {
      throw new Error(`${fileName}, row ${index + 1}: ${z.prettifyError(result.error)}`);
    }
    return result.data;
  });
}
