// One line for the registers and marks that were begun and not saved. It leads back to them.
import { router } from 'expo-router';
import { readDraftedSheets } from '@/data/attendance/draftedSheets.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useDraftedSheets } from '@/state/sheetDrafts.js';
import { useRead } from '@/state/useRead.js';
import {
  AttentionRow,
  ListGroup,
  ListItem,
  SheetFrame,
  closeSheet,
  openSheet,
} from '@/ui/index.js';
import { goToRegister } from './RegisterLink.jsx';

export function UnsavedSheetsLine() {
  const drafts = useDraftedSheets();
  return drafts.length > 0 && <SheetsLine drafts={drafts} />;
}

function goToSheet({ testId, classId, date }) {
  closeSheet();
  if (testId) router.push(`/tests/marks?id=${testId}`);
  else goToRegister(classId, date);
}

function sheetTitle({ testId, title, className }, { t, isolate }) {
  return t(testId ? 'drafts.marks' : 'drafts.register', { name: isolate(title ?? className) });
}

function SheetsLine({ drafts }) {
  const locale = useLocale();
  const { t } = locale;

  const sheets = useRead(readDraftedSheets, drafts).data ?? [];
  if (sheets.length === 0) return null;
  const only = sheets.length === 1 && sheets[0];
  return (
    <AttentionRow
      icon="create-outline"
      text={
        only
          ? t('drafts.one', { sheet: sheetTitle(only, locale) })
          : t('drafts.several', { sheets: sheets.length })
      }
      onPress={() => (only ? goToSheet(only) : openSheet(UnsavedSheetList, { sheets }))}
    />
  );
}

function UnsavedSheetList({ sheets }) {
  const locale = useLocale();
  const { t, joinDetails, longDay } = locale;
  return (
    <SheetFrame title={t('drafts.notSaved')}>
      <ListGroup>
        {sheets.map((sheet) => (
          <ListItem
            key={sheet.testId ?? `${sheet.classId} ${sheet.date}`}
            title={sheetTitle(sheet, locale)}
            detail={joinDetails(sheet.testId && sheet.className, longDay(sheet.date))}
            onPress={() => goToSheet(sheet)}
          />
        ))}
      </ListGroup>
    </SheetFrame>
  );
}
