// One job's use of the connection: what it may run, whether it changed a row, and whether it is stuck.

const CHANGES_ROWS = /\b(INSERT|UPDATE|DELETE|REPLACE INTO|CREATE|ALTER|DROP)\b/i;
const STALL_CHECK_MS = 50;

/** Gives the job's `db`, and `run` to run it with. `changed` and `stall` tell how that went. */
export function startJobSession(connection, { kind, long }) {
  let statementsRunning = 0;
  let ended = false;
  let stallTimer = null;
  let abort;

  /** `didChange` tells from a statement's result whether it changed a row. */
  function guarded(method, didChange) {
    return async (sql, params) => {
      const writes = method === 'script' || CHANGES_ROWS.test(sql);
      if (ended) throw new Error('A job used the database after it had ended');
      if (writes && kind === 'read') throw new Error('A read tried to change the database');
      statementsRunning += 1;
      try {
        const result = await connection[method](sql, params);
        session.changed ||= writes && didChange(result, sql);
        return result;
      } finally {
        statementsRunning -= 1;
      }
    };
  }

  const session = {
    changed: false,
    stall: null,

    db: {
      ...connection,
      jobKind: kind,
      all: guarded('all', (rows, sql) => rows.length > 0 || !sql.includes('RETURNING')),
      first: guarded('first', (row, sql) => row !== null || !sql.includes('RETURNING')),
      run: guarded('run', (rowsChanged) => rowsChanged > 0),
      script: guarded('script', () => true),
    },

    run: (work) =>
      new Promise((resolve, reject) => {
        abort = reject;
        Promise.resolve(work()).then(resolve, reject);
      }).finally(() => {
        ended = true;
        clearInterval(stallTimer);
      }),

    // A job goes from one statement to the next without letting a timer fire. So a timer that
    // finds no statement running has caught it waiting for something else, such as the gate.
    watchForStall() {
      if (long || ended) return;
      stallTimer ??= setInterval(() => {
        if (statementsRunning > 0 || !abort) return;
        session.stall = new Error(
          'A job called the gate, or waited for something other than its db',
        );
        abort(session.stall);
      }, STALL_CHECK_MS);
    },
  };
  return session;
}
