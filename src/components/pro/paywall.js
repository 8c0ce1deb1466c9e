// The ways to the paywall. Each says why it opened, and goes on to the job once Pro is active.
import { router } from 'expo-router';
import { runAction } from '@/components/common/actions.js';
import { readPlacesLeft } from '@/data/students/students.js';
import { runRead } from '@/state/database.js';
import { useEntitlement } from '@/state/pro.js';
import { closeSheet } from '@/ui/index.js';

/** The five things that Pro gives, with their icons. */
export const PRO_FEATURES = {
  students: 'people-outline',
  ads: 'eye-off-outline',
  bulkReminders: 'chatbubbles-outline',
  resultCards: 'ribbon-outline',
  reports: 'bar-chart-outline',
};

let interruptedJob = null;

/** `feature` is a key of PRO_FEATURES, or nothing when the owner came to look. */
export function openPaywall(feature, job = null) {
  interruptedJob = job;
  closeSheet();
  router.push({ pathname: '/paywall', params: { feature } });
}

/** What the owner was doing when the paywall opened. It is given out once. */
export function takeInterruptedJob() {
  const job = interruptedJob;
  interruptedJob = null;
  return job;
}

/** Runs `job` now with Pro, and otherwise after the purchase. */
export function withPro(feature, job) {
  return useEntitlement.getState().active ? job() : openPaywall(feature, job);
}

/** Opens the student form, or the paywall when the free tier is full. */
export function goToNewStudent(classId) {
  const openForm = () => router.push({ pathname: '/student/form', params: { classId } });
  return runAction(async () =>
    (await runRead(readPlacesLeft)) > 0 ? openForm() : openPaywall('students', openForm),
  );
}
