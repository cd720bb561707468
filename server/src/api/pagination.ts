import { type Column, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';

const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;

/** The position of a row in a list that is ordered by `(time, id)`, newest first. */
interface Cursor {
  time: Date;
  id: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

const cursorPartsSchema = z.tuple([z.string().regex(/^\d{1,13}$/), z.guid()]);

const cursorSchema = z.string().transform((text, context): Cursor => {
  const parts = cursorPartsSchema.safeParse(text.split('_'));
  if (!parts.success) {
    context.addIssue('must be the nextCursor of a previous page');
    return z.NEVER;
  }
  const [epochMs, id] = parts.data;
  return { time: new Date(Number(epochMs)), id };
});

export const pageQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Builds the condition for the rows that follow `cursor`. The first page has none. */
export function matchAfterCursor(
  timeColumn: Column,
  idColumn: Column,
  cursor: Cursor | undefined,
): SQL | undefined {
  return cursor && sql`(${timeColumn}, ${idColumn}) < (${cursor.time}, ${cursor.id})`;
}

/** `rows` must be read with `limit + 1`: the extra row shows that another page exists. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  getCursor: (row: Row) => Cursor,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) {
    return { items, nextCursor: null };
  }
  const { time, id } = getCursor(lastItem);
  return { items, nextCursor: `${time.getTime()}_${id}` };
}
