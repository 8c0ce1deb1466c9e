// The import's first step: which sheets are read, and what each column means.
import { useAction } from '@/components/common/actions.js';
import { useLocale } from '@/i18n/useLocale.js';
import { MEANINGS } from '@/spreadsheet/import/headings.js';
import { parseImportRows } from '@/spreadsheet/import/rows.js';
import { usedLayouts, withMeaning, withSheetUsed } from '@/spreadsheet/import/tables.js';
import { withProgress } from '@/state/progress.js';
import { AppText, ListItem, Notice, PickerField, VirtualList } from '@/ui/index.js';
import { Inset } from './Inset.jsx';
import { StepFrame } from './StepFrame.jsx';

function filledColumns(layout) {
  return [...layout.headings.keys()]
    .filter((column) => layout.headings[column] || layout.samples[column])
    .map((column, turn) => ({ id: column + layout.key, layout, column, opens: turn === 0 }));
}

export function ColumnsStep({
  step,
  draft: { spreadsheet, rows, academy },
  onSpreadsheet,
  onRead,
  onDone,
}) {
  const { t, isolate, list } = useLocale();
  const [readOn] = useAction(async () => {
    const read = (report) => parseImportRows(spreadsheet, academy, report);
    if (!rows) onRead(await withProgress('readingFile', read));
    onDone();
  });
  const layouts = usedLayouts(spreadsheet);
  const sheets =
    spreadsheet.sheets.length > 1
      ? spreadsheet.sheets.map((sheet) => ({ id: sheet.name, sheet }))
      : [];
  const nameless = layouts.some(({ meanings }) => !meanings.includes('name'));
  const lacking = layouts.length === 0 ? 'pickSheet' : nameless && 'pickName';

  function sheetLine({ name, headed, named, used }) {
    return (
      <ListItem
        title={t('import.sheet', { sheet: isolate(name) })}
        detail={named || used ? null : t('import.noHeadings')}
        ticked={used}
        disabled={!headed}
        onPress={() => onSpreadsheet(withSheetUsed(spreadsheet, name, !used))}
      />
    );
  }

  function columnLine({ layout, column, opens }) {
    const [heading, sample] = [layout.headings[column], layout.samples[column]];
    return (
      <Inset>
        {opens && layouts.length > 1 && (
          <AppText kind="heading">{t('import.sheet', { sheet: list(layout.sheets) })}</AppText>
        )}
        <PickerField
          label={heading ? isolate(heading) : t('import.column', { number: column + 1 })}
          hint={sample && t('import.sample', { sample: isolate(sample) })}
          options={MEANINGS.map((value) => ({ value, label: t(`import.meanings.${value}`) }))}
          value={layout.meanings[column]}
          onChange={(meaning) =>
            onSpreadsheet(withMeaning(spreadsheet, layout.key, column, meaning))
          }
        />
      </Inset>
    );
  }

  return (
    <StepFrame step={step} onward={{ onPress: readOn, disabled: Boolean(lacking) }}>
      <VirtualList
        items={[...sheets, ...layouts.flatMap(filledColumns)]}
        header={
          <Notice tone={lacking ? 'bad' : 'info'}>{t(`import.${lacking || 'columnsHint'}`)}</Notice>
        }
        renderRow={(item) => (item.sheet ? sheetLine(item.sheet) : columnLine(item))}
      />
    </StepFrame>
  );
}
