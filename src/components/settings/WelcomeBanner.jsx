// The app's mark, name and promise, at the top of the first screen.
import { Image } from 'react-native';
import { useLocale } from '@/i18n/useLocale.js';
import { AppText, GAP, HStack, VStack, makeStyles } from '@/ui/index.js';

export function WelcomeBanner() {
  const { t, rtl } = useLocale();
  const styles = useStyles();
  const name = t('common.appName');
  return (
    <HStack gap="md" style={styles.banner}>
      <Image aria-hidden source={require('../../../assets/mark.png')} style={styles.mark} />
      <VStack grow align="start">
        {rtl ? (
          <Image
            alt={name}
            aria-label={name}
            source={require('../../../assets/wordmark.png')}
            style={styles.wordmark}
          />
        ) : (
          <AppText kind="hero" tone="onFill" role="heading">
            {name}
          </AppText>
        )}
        <AppText kind="secondary" tone="onFillSoft">
          {t('onboarding.promise')}
        </AppText>
      </VStack>
    </HStack>
  );
}

const useStyles = makeStyles((palette) => ({
  banner: { padding: GAP.lg, backgroundColor: palette.header },
  mark: { width: 64, height: 64 },
  wordmark: { width: 96, height: 48 },
}));
