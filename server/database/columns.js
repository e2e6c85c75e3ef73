/** Column modifiers for migrations. */

export const primary = (column) => column.primaryKey();
export const required = (column) => column.notNull();
export const zero = (column) => column.notNull().defaultTo(0);

/** The row belongs to one in `table`, and goes when that one does. */
export const partOf = (table) => (column) => column.notNull().references(`${table}.id`).onDelete('cascade');
