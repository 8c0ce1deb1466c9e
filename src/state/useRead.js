// How a screen shows records: it names a read, and is given the result again after every change.
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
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

/** The same for a write, which is run and taken back. */
export function usePreview(job, ...args) {
  return useJobResult('preview', job, args);
}

function useJobResult(method, job, args) {
  const focused = useIsFocused();
  const revision = useDatabase((state) => (focused ? state.revision : null));
  const gate = useDatabase((state) => state.gate);
  const key = JSON.stringify(args);
  const asked = useRef(null);
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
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
  }, [gate, method, job, key, revision]);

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
