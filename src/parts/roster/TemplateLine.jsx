// Offers the blank roster, on both the import and the export screen.
import { blankRoster } from '../../print/workbook.js';
import { useWords } from '../../state/useWords.js';
import { ListLine, Ruled, raiseSheet } from '../../ui/index.js';
import { useAttempt } from '../attempts.js';
import { FileReadySheet } from './FileReadySheet.jsx';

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
