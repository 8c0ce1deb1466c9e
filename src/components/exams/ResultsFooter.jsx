// The ways to share a ranking or an exam's results: one sheet, a message to each parent, or cards.
import { PdfButton } from '@/components/common/PdfButton.jsx';
import { useAction } from '@/components/common/actions.js';
import { usePdfButton } from '@/components/common/usePdfButton.js';
import { startRound } from '@/components/messages/RoundButton.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { AppButton, FieldFrame, HStack, SheetFrame, closeSheet, openSheet } from '@/ui/index.js';

/**
 * `cards` are the props of the cards' PdfButton. `pdf` and `which` name the sheet, `topic` and
 * `studentIds` the messages, and `before` may stop either.
 */
export function ResultsFooter({ cards, ...sharing }) {
  const { t } = useLocale();
  return (
    <HStack even>
      <PdfButton kind="outline" icon={null} title={t('resultCards.wholeClass')} {...cards} />
      <AppButton title={t('exams.share')} onPress={() => openSheet(ShareResultsSheet, sharing)} />
    </HStack>
  );
}

function ShareResultsSheet({ about, pdf, which, topic, studentIds, before }) {
  const { t, joinDetails } = useLocale();
  const sheet = usePdfButton(pdf, which, { before });
  const [messageParents] = useAction(async () => {
    if (before && !(await before())) return;
    closeSheet();
    await startRound(topic, studentIds);
  });
  return (
    <SheetFrame title={t('exams.share')} detail={joinDetails(...about)}>
      <FieldFrame hint={t('exams.sheetHint')}>
        <AppButton {...sheet} title={t('exams.sheetPdf')} />
      </FieldFrame>
      <FieldFrame hint={t('exams.sendEachHint')}>
        <AppButton
          kind="outline"
          icon="chatbubbles-outline"
          title={t('exams.sendEach')}
          onPress={messageParents}
        />
      </FieldFrame>
    </SheetFrame>
  );
}
