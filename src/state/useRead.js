// How a screen shows records: it names a read, and is given the result again after every change.
import { useNavigation } from 'expo-router/react-navigation';
import { useContext, useEffect, useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { ActiveContext } from '../lib/activeContext.js';
import { keepUnchanged } from '../lib/keepUnchanged.js';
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

// Each job's last read made ahead: its `request`, the `reading`, and then its `outcome`.
const prefetched = new Map();

function requestFor(job, key) {
  const { gate, revision } = useDatabase.getState();
  return { gate, revision, job, key };
}

function findPrefetched(request) {
  const ahead = prefetched.get(request.job);
  return shallow(ahead?.request, request) ? ahead : {};
}

/**
 * Starts the read of a screen or sheet that is about to open. If it ends first, that is drawn once,
 * with its data. It never rejects: a failure is the screen's to log and show.
 */
export async function prefetchRead(job, ...args) {
  const request = requestFor(job, JSON.stringify(args));
  const ahead = { request, reading: request.gate?.read(job, ...args) };
  prefetched.set(job, ahead);
  const [{ value: data }] = await Promise.allSettled([ahead.reading]);
  if (data !== undefined) ahead.outcome = { data, key: request.key };
}

// Changes and the screen's focus are listened to, not rendered: only a different result redraws.
function useJobResult(method, job, args) {
  const navigation = useNavigation();
  const active = useContext(ActiveContext);
  const key = JSON.stringify(args);
  const [outcome, setOutcome] = useState(() => findPrefetched(requestFor(job, key)).outcome ?? {});
  const shown = useRef(outcome);
  const asked = useRef(null);

  useEffect(() => {
    if (!active) {
      asked.current = null;
      return undefined;
    }

    function showResult(request, result) {
      if (asked.current !== request) return;
      const next = keepUnchanged(shown.current, { ...result, key });
      if (next !== shown.current) setOutcome((shown.current = next));
    }

    function readIfStale() {
      const request = requestFor(job, key);
      if (!request.gate || !navigation.isFocused() || shallow(asked.current, request)) return;
      asked.current = request;
      const reading =
        findPrefetched(request).reading ?? request.gate[method](job, ...JSON.parse(key));
      reading.then(
        (data) => showResult(request, { data }),
        (error) => {
          logAppError(error);
          showResult(request, { error });
        },
      );
    }

    // A save often closes the screen that made it. The wait spares that screen's read.
    let timer;
    function refreshSoon(state, before) {
      if (state.revision === before.revision && state.gate === before.gate) return;
      clearTimeout(timer);
      timer = setTimeout(readIfStale);
    }

    readIfStale();
    const stops = [
      useDatabase.subscribe(refreshSoon),
      navigation.addListener('focus', readIfStale),
    ];
    return () => {
      stops.forEach((stop) => stop());
      clearTimeout(timer);
    };
  }, [active, navigation, method, job, key]);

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
