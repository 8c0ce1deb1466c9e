// The ways to the screens of tests and exams.
import { router } from 'expo-router';
import { getLocale } from '@/state/locale.js';
import { showSnackbar } from '@/ui/index.js';

export function goToNewTest(classId) {
  router.push({ pathname: '/tests/form', params: { classId } });
}

export function goToMarks(testId) {
  router.push(`/tests/marks?id=${testId}`);
}

/** Confirms a new exam, and opens it in place of its form. */
export function openNewExam(examId) {
  showSnackbar(getLocale().t('common.saved'));
  router.replace(`/exams/${examId}`);
}
