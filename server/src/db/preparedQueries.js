/**
 * Returns `runQuery(db, values)`, which fills the placeholders of `buildQuery(db)`. It is for the queries of
 * every request, where building the SQL costs more than running it. `name` must be unique.
 */
export const definePreparedQuery = (name, buildQuery) => {
  // Drizzle binds a prepared query to a session: the pool's, or that of a transaction's connection.
  const queriesBySession = new WeakMap();
  return (db, values) => {
    const {session} = db._;
    if (!queriesBySession.has(session)) {
      queriesBySession.set(session, buildQuery(db).prepare(name));
    }
    return queriesBySession.get(session).execute(values);
  };
};
