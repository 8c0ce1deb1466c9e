// The paywall. Once Pro is active it closes, and goes on with what the owner was doing.
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { runAction } from '@/components/common/actions.js';
import { ProOffer } from '@/components/pro/ProOffer.jsx';
import { takeInterruptedJob } from '@/components/pro/paywall.js';
import { usePro } from '@/state/pro.js';
import { goBack } from '@/ui/index.js';

export default function PaywallScreen() {
  const { feature } = useLocalSearchParams();
  const [job] = useState(takeInterruptedJob);
  const pro = usePro();

  // Watching the entitlement, not the purchase, also catches a slow app store's late answer.
  useEffect(() => {
    if (!pro) return;
    goBack();
    if (job) runAction(job);
  }, [pro, job]);

  return <ProOffer feature={feature} />;
}
