// How a screen shows records: it names a read, and is given the result again after every change.
import { useIsFocused } from 'expo-router';
import { useContext, useEffect, useRef, useState } from 'react';
import { ActiveContext } from '../lib/activeContext.js';
import { useDatabase } from './database.js';
import { logAppError } from './errorLog.js';

const FIRST_SCREENFUL = 20;

/**
 * Gives `{ data, error, current }` for `job(db, ...args)`; the arguments must be plain JSON. A
 * screen out of view does no work until it comes back. When the arguments change, the last data
 * stays on show with `current` false until the new data arrives.
 */
export function useRead(job, ...args) {
  return useJobResult('read', job, args);
}

/** The same for a write, which is run and taken back. It is `ready` once it shows what Save will do. */
export function usePreview(job, ...args) {
  const result = useJobResult('preview', job, args);
  return { ...result, ready: result.current && !result.error };
}

function useJobResult(method, job, args) {
  const [focused, active] = [useIsFocused(), useContext(ActiveContext)];
  const revision = useDatabase((state) => (focused && active ? state.revision : null));
  const gate = useDatabase((state) => state.gate);
  const key = JSON.stringify(args);
  const asked = useRef(null);
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    if (!active) asked.current = null;
    const last = asked.current;
    if (!gate || revision === null) return;
    if (last?.job === job && last.key === key && last.revision === revision) return;
    const request = { job, key, revision };
    asked.current = request;
    const show = (result) => asked.current === request && setOutcome({ ...result, key });
    gate[method](job, ...JSON.parse(key)).then(
      (data) => show({ data }),
      (error) => {
        logAppError(error);
        show({ error });
      },
    );
  }, [active, gate, method, job, key, revision]);

  return { data: outcome.data, error: outcome.error, current: outcome.key === key };
}

/** For a long list: `job` also gets a `limit`, which `more` doubles as the owner scrolls. */
export function usePagedRead(job, options) {
  const key = JSON.stringify(options);
  const [grown, setGrown] = useState({});
  const limit = grown.key === key ? grown.limit : FIRST_SCREENFUL;
  const result = useRead(job, { ...options, limit });
  const more = (shown) => shown >= limit && setGrown({ key, limit: limit * 2 });
  return { ...result, more };
}
