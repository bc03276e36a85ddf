import { z } from 'zod';

export function createPageSchema<Item extends z.ZodType>(id: string, itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() }).meta({ id });
}

/** Expects up to `pageSize` + 1 rows. The extra row only shows that another page follows. */
export function createPage<Row>(rows: Row[], pageSize: number, getCursor: (row: Row) => string) {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return { items: rows.slice(0, pageSize), nextCursor: lastRow ? getCursor(lastRow) : null };
}
