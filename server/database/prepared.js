const LONGEST_RUN = 128;

/** Compiles a query that is given stand-ins for its values. `standIn(pick)` stands for `pick(values, run)`. */
const compile = (build) => {
  const pickers = new Map();
  const standIn = (pick) => {
    const mark = `\0${pickers.size}`;
    pickers.set(mark, pick);
    return mark;
  };
  const { sql, parameters, query, queryId } = build(standIn).compile();
  const picks = parameters.map((each) => pickers.get(each) ?? (() => each));
  // The syntax tree of a long insert is large, and running it needs only its kind.
  const root = { kind: query.kind };
  return (db, values, run) =>
    db.executeQuery({ sql, query: root, queryId, parameters: picks.map((pick) => pick(values, run)) });
};

/** What has been compiled for a database. Its transactions have the same adapter. */
const shelfOf = (shelves, db) => {
  const { adapter } = db.getExecutor();
  return shelves.get(adapter) ?? shelves.set(adapter, []).get(adapter);
};

const valueStandIns = (length, standIn) => Array.from({ length }, (_, at) => standIn((values) => values[at]));

/**
 * A query that is built and compiled once, for those that run on every request: building one costs several times as
 * much as running it. `build` gets stand-ins for the values, so it may only pass them on as parameters. Its further
 * parameters take no defaults.
 * @param {(db: import('kysely').Kysely, ...values: unknown[]) => import('kysely').Compilable} build
 * @returns {(db: import('kysely').Kysely, ...values: unknown[]) => Promise<object[]>} gives the rows
 */
export const prepared = (build) => {
  const shelves = new WeakMap();
  return async (db, ...values) => {
    const shelf = shelfOf(shelves, db);
    shelf[0] ??= compile((standIn) => build(db, ...valueStandIns(build.length - 1, standIn)));
    return (await shelf[0](db, values)).rows;
  };
};

/**
 * Like `prepared`, for a query over a list of any length: of keys, or of rows that always have the same columns. The
 * list is taken in runs whose lengths are powers of two, so a few statements serve every length.
 * @param {(db: import('kysely').Kysely, items: unknown[], ...values: unknown[]) => import('kysely').Compilable} build
 * @returns {(db: import('kysely').Kysely, items: unknown[], ...values: unknown[]) => Promise<object[]>}
 */
export const preparedForMany = (build) => {
  const shelves = new WeakMap();
  const compileRun = (db, sample, length) =>
    compile((standIn) => {
      const keyAt = (_, at) => standIn((_values, run) => run[at]);
      const rowAt = (_, at) =>
        Object.fromEntries(Object.keys(sample).map((name) => [name, standIn((_values, run) => run[at][name])]));
      const items = Array.from({ length }, typeof sample === 'object' ? rowAt : keyAt);
      return build(db, items, ...valueStandIns(build.length - 2, standIn));
    });

  return async (db, items, ...values) => {
    const shelf = shelfOf(shelves, db);
    const rows = [];
    for (let at = 0, length = LONGEST_RUN; at < items.length; at += length) {
      while (at + length > items.length) length /= 2;
      shelf[length] ??= compileRun(db, items[0], length);
      for (const row of (await shelf[length](db, values, items.slice(at, at + length))).rows) rows.push(row);
    }
    return rows;
  };
};

/** Adds rows to a table: `inserter('versions')(db, rows)`. */
export const inserter = (table) => preparedForMany((db, rows) => db.insertInto(table).values(rows));
