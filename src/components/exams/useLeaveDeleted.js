// What follows the deletion of tests: their drafts go, and so do the screens that showed them.
import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { deleteDraft } from '@/state/drafts.js';
import { marksDraftName } from '@/state/sheetDrafts.js';

function showsDeleted({ name, params }, { tests, examId }) {
  const id = Number(params?.id);
  if (name.startsWith('exams/')) return id === examId;
  return name.startsWith('tests/') && tests.some((test) => test.id === id);
}

/** Gives a function that takes the deleted `{ tests, examId }`. It closes this screen too. */
export function useLeaveDeleted() {
  const navigation = useNavigation();
  const [deleted, setDeleted] = useState(null);
  // In an effect, so that a form just reset and a draft just dropped no longer ask before leaving.
  useEffect(() => {
    if (!deleted) return;
    const state = navigation.getState();
    const routes = state.routes.slice(0, -1).filter((route) => !showsDeleted(route, deleted));
    navigation.reset({ ...state, routes, index: routes.length - 1 });
  }, [deleted, navigation]);
  return async (gone) => {
    await Promise.all(gone.tests.map((test) => deleteDraft(marksDraftName(test))));
    setDeleted(gone);
  };
}
