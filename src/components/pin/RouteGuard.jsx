// Stands round every screen, and asks for the PIN in place of an owner's screen, however it was reached.
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '@/i18n/useLocale.js';
import { ActiveContext } from '@/lib/activeContext.js';
import { useLocked } from '@/state/pin.js';
import { EmptyMessage, PageFrame, ScrollBody, closeAllOverlays } from '@/ui/index.js';
import { PinForm } from './PinForm.jsx';
import { DESK_ROUTES } from './routeAccess.js';

/** For a navigator's `screenLayout`. */
export function guardRoute({ route, children }) {
  return DESK_ROUTES.includes(route.name) ? children : <OwnerRoute>{children}</OwnerRoute>;
}

// A screen that was open when the app locked is hidden, not closed, so that its form is not lost.
function OwnerRoute({ children }) {
  const locked = useLocked();
  const [opened, setOpened] = useState(!locked);
  if (!locked && !opened) setOpened(true);
  return (
    <>
      <View style={locked ? styles.hidden : styles.shown}>
        <ActiveContext value={!locked}>{opened && children}</ActiveContext>
      </View>
      {locked && <LockedPage wasOpen={opened} />}
    </>
  );
}

function LockedPage({ wasOpen }) {
  const { t } = useLocale();
  const focused = useIsFocused();
  // The screen's sheets and dialogs show its figures too.
  useEffect(() => {
    if (focused && wasOpen) closeAllOverlays();
  }, [focused, wasOpen]);
  return (
    <PageFrame title={t('pin.needed')}>
      <ScrollBody>
        <EmptyMessage icon="lock-closed-outline" title={t('pin.ownerOnly')} />
        {focused && <PinForm />}
      </ScrollBody>
    </PageFrame>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
