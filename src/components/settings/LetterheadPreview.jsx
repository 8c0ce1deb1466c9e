// The head and foot of a document, drawn small while the letterhead is typed. Paper is always light.
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Image, View } from 'react-native';
import { locatePhoto } from '@/device/photos';
import { useLocale } from '@/i18n/useLocale.js';
import { useAcademy } from '@/state/database.js';
import { logAppError } from '@/state/errorLog.js';
import { usePreferences } from '@/state/preferences.js';
import {
  AppText,
  GAP,
  HStack,
  Surface,
  ThemeProvider,
  VStack,
  makeStyles,
  useTheme,
} from '@/ui/index.js';

export function LetterheadPreview({ form }) {
  const accent = usePreferences((preferences) => preferences.accent);
  return (
    <ThemeProvider mode="light" accent={accent} rtl={useTheme().rtl}>
      <PaperSample {...useWatch({ control: form.control })} />
    </ThemeProvider>
  );
}

function useLogoUri(name) {
  const [found, setFound] = useState({});
  useEffect(() => {
    if (name) locatePhoto(name).then((uri) => setFound({ name, uri }), logAppError);
  }, [name]);
  return found.name === name ? found.uri : null;
}

function PaperSample({ picture, logoUri, address, phone, footLine }) {
  const { t, isolate, ltr } = useLocale();
  const { name } = useAcademy();
  const styles = useStyles();
  const saved = useLogoUri(logoUri);
  const uri = picture ?? saved;
  const contact = [address && isolate(address), phone && ltr(phone)].filter(Boolean).join('\n');
  return (
    <Surface role="group" aria-label={t('letterhead.preview')}>
      <HStack gap="md" style={styles.head}>
        {uri ? (
          <Image aria-hidden source={{ uri }} resizeMode="contain" style={styles.logo} />
        ) : null}
        <VStack style={styles.words}>
          <AppText kind="heading" tone="brand" centered={!uri}>
            {name}
          </AppText>
          {contact ? (
            <AppText kind="secondary" centered={!uri}>
              {contact}
            </AppText>
          ) : null}
        </VStack>
      </HStack>
      <View style={styles.band}>
        <AppText kind="label" tone="onFill">
          {t('pdf.receipt')}
        </AppText>
      </View>
      <View style={styles.line} />
      <View style={styles.line} />
      {footLine ? (
        <AppText kind="secondary" centered>
          {isolate(footLine)}
        </AppText>
      ) : null}
    </Surface>
  );
}

const useStyles = makeStyles((palette) => ({
  head: { justifyContent: 'center' },
  words: { flexShrink: 1 },
  logo: { width: 52, height: 52 },
  band: {
    paddingHorizontal: GAP.sm,
    paddingVertical: 2,
    borderTopWidth: 2,
    borderTopColor: palette.fill.gold,
    backgroundColor: palette.header,
  },
  line: { height: 6, borderRadius: 3, backgroundColor: palette.border },
}));
