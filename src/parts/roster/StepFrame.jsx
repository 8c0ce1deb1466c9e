// One step of the import preview, with the way back and the way on at its foot.
import { useWords } from '../../state/useWords.js';
import { Across, Down, Ink, PageFrame, PushButton } from '../../ui/index.js';
import { AtWork } from './AtWork.jsx';

/** `onward` is the main button, under any `hint`. While `work` has a `percent`, a bar is there. */
export function StepFrame({ step: { onBack, ...page }, onward, hint, work, pinned, children }) {
  const { t } = useWords();
  const buttons = (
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
  const footer = work && work.percent !== null ? <AtWork {...work} /> : buttons;
  return (
    <PageFrame {...page} pinned={pinned} footer={footer}>
      {children}
    </PageFrame>
  );
}
