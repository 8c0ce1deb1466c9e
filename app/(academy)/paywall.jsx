// The paywall. Once Pro is active it closes, and goes on with what the owner was doing.
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { tryAndTell } from '@/components/common/actions.js';
import { ProOffer } from '@/components/pro/ProOffer.jsx';
import { takeInterruptedJob } from '@/components/pro/paywall.js';
import { usePro } from '@/state/pro.js';
import { leavePage } from '@/ui/index.js';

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
