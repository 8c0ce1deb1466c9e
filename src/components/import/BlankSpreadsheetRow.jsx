// Offers the blank roster, on both the import and the export screen.
import { useAttempt } from '@/components/common/actions.js';
import { FileReadySheet } from '@/components/export/FileReadySheet.jsx';
import { blankRoster } from '@/spreadsheet/export/workbook.js';
import { useWords } from '@/state/useLocale.js';
import { ListLine, Ruled, raiseSheet } from '@/ui/index.js';

export function TemplateLine() {
  const words = useWords();
  const [offer] = useAttempt(async () =>
    raiseSheet(FileReadySheet, { file: await blankRoster(words) }),
  );
  return (
    <Ruled>
      <ListLine
        icon="document-outline"
        title={words.t('roster.template')}
        detail={words.t('roster.templateHint')}
        onPress={offer}
      />
    </Ruled>
  );
}
