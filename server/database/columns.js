/** Column modifiers for migrations. */

export const primary = (column) => column.primaryKey();
export const required = (column) => column.notNull();
export const zero = (column) => column.notNull().defaultTo(0);

/** The row belongs to one in `table`, and goes when that one does. */
export const partOf = (table) => (column) => column.notNull().references(`${table}.id`).onDelete('cascade');

/** Ties a table's `entryId` to its entry. It is checked on commit, since a draft stores its entries after its work. */
export const ofDraftEntry = (name) => (table) =>
  table.addForeignKeyConstraint(name, ['entryId'], 'entries', ['id'], (constraint) =>
    constraint.onDelete('cascade').deferrable().initiallyDeferred(),
  );
