// The paywall. Once Pro is active it closes, and goes on with what the owner was doing.
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { tryAndTell } from '../../src/parts/attempts.js';
import { takeInterruptedJob } from '../../src/parts/pro/gates.js';
import { ProOffer } from '../../src/parts/pro/ProOffer.jsx';
import { usePro } from '../../src/state/pro.js';
import { leavePage } from '../../src/ui/index.js';

export default function Paywall() {
  const { feature } = useLocalSearchParams();
  const [job] = useState(takeInterruptedJob);
  const pro = usePro();

  // Watching the entitlement, not the purchase, also catches a slow store's late answer.
  useEffect(() => {
    if (!pro) return;
    leavePage();
    if (job) tryAndTell(job);
  }, [pro, job]);

  return <ProOffer feature={feature} />;
}
