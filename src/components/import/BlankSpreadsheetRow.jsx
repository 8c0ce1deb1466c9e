// Offers the blank spreadsheet, on both the import and the export screen.
import { useAction } from '@/components/common/actions.js';
import { FileReadySheet } from '@/components/export/FileReadySheet.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { blankSpreadsheet } from '@/spreadsheet/export/workbook.js';
import { ListGroup, ListItem, openSheet } from '@/ui/index.js';

export function BlankSpreadsheetRow() {
  const locale = useLocale();
  const [offer] = useAction(() => openSheet(FileReadySheet, { file: blankSpreadsheet(locale) }));
  return (
    <ListGroup>
      <ListItem
        icon="document-outline"
        title={locale.t('import.template')}
        detail={locale.t('import.templateHint')}
        onPress={offer}
      />
    </ListGroup>
  );
}
