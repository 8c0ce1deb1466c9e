// One step of the import preview, with the way back and the way on at its foot.
import { useLocale } from '@/i18n/useLocale.js';
import { AppButton, AppText, HStack, PageFrame, VStack } from '@/ui/index.js';

/** `onward` is the main button, under any `hint`. */
export function StepFrame({ step: { onBack, ...page }, onward, hint, pinned, children }) {
  const { t } = useLocale();
  const footer = (
    <>
      {hint ? (
        <AppText kind="secondary" centered>
          {hint}
        </AppText>
      ) : null}
      <HStack>
        <AppButton kind="outline" title={t('import.previous')} onPress={onBack} />
        <VStack grow>
          <AppButton title={t('import.next')} {...onward} />
        </VStack>
      </HStack>
    </>
  );
  return (
    <PageFrame {...page} pinned={pinned} footer={footer}>
      {children}
    </PageFrame>
  );
}
