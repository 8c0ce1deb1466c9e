// Keeps a form's field at a suggested value, until the owner types something else there.
import { useEffect, useRef } from 'react';

export function useSuggestion({ getValues, setValue }, name, suggestion) {
  const last = useRef(suggestion);
  useEffect(() => {
    if (suggestion === last.current) return;
    if (getValues(name) === last.current) setValue(name, suggestion);
    last.current = suggestion;
  }, [getValues, setValue, name, suggestion]);
}
