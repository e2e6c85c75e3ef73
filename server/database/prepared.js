/**
 * A query that is built and compiled once, for those that run on every request: building one costs several times as
 * much as running it. `build` gets stand-ins for the values, so it may only pass them on as parameters. Its further
 * parameters take no defaults.
 * @param {(db: import('kysely').Kysely, ...values: unknown[]) => import('kysely').Compilable} build
 * @returns {(db: import('kysely').Kysely, ...values: unknown[]) => Promise<object[]>} gives the rows
 */
export const prepared = (build) => {
  const standIns = Array.from({ length: build.length - 1 }, (_, at) => `\0${at}`);
  const compiledFor = new WeakMap();
  return async (db, ...values) => {
    if (!compiledFor.has(db)) compiledFor.set(db, build(db, ...standIns).compile());
    const compiled = compiledFor.get(db);
    const parameters = compiled.parameters.map((each) =>
      standIns.includes(each) ? values[standIns.indexOf(each)] : each,
    );
    return (await db.executeQuery({ ...compiled, parameters })).rows;
  };
};
