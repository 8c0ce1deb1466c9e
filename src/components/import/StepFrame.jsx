// One step of the import preview, with the way back and the way on at its foot.
import { useWords } from '@/state/useLocale.js';
import { Across, Down, Ink, PageFrame, PushButton } from '@/ui/index.js';

/** `onward` is the main button, under any `hint`. */
export function StepFrame({ step: { onBack, ...page }, onward, hint, pinned, children }) {
  const { t } = useWords();
  const footer = (
    <>
      {hint ? (
        <Ink kind="secondary" centred>
          {hint}
        </Ink>
      ) : null}
      <Across>
        <PushButton kind="outline" title={t('roster.previous')} onPress={onBack} />
        <Down grow>
          <PushButton title={t('roster.next')} {...onward} />
        </Down>
      </Across>
    </>
  );
  return (
    <PageFrame {...page} pinned={pinned} footer={footer}>
      {children}
    </PageFrame>
  );
}
