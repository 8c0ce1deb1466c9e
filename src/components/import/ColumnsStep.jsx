// The import's first step: which sheets are read, and what each column means.
import { useAttempt } from '@/components/common/actions.js';
import { MEANINGS } from '@/spreadsheet/import/headings.js';
import { readRosterRows } from '@/spreadsheet/import/rows.js';
import { usedLayouts, withMeaning, withSheetUsed } from '@/spreadsheet/import/tables.js';
import { showingProgress } from '@/state/progress.js';
import { useWords } from '@/state/useLocale.js';
import { Advice, ChoiceEntry, Ink, ListLine, LongList } from '@/ui/index.js';
import { Inset } from './Inset.jsx';
import { StepFrame } from './StepFrame.jsx';

function filledColumns(layout) {
  return [...layout.headings.keys()]
    .filter((column) => layout.headings[column] || layout.samples[column])
    .map((column, turn) => ({ id: column + layout.key, layout, column, opens: turn === 0 }));
}

export function ColumnsStep({ step, draft: { roster, rows, academy }, onRoster, onRead, onDone }) {
  const { t, own, list } = useWords();
  const [readOn] = useAttempt(async () => {
    const read = (report) => readRosterRows(roster, academy, report);
    if (!rows) onRead(await showingProgress('readingRoster', read));
    onDone();
  });
  const layouts = usedLayouts(roster);
  const sheets =
    roster.sheets.length > 1 ? roster.sheets.map((sheet) => ({ id: sheet.name, sheet })) : [];
  const nameless = layouts.some(({ meanings }) => !meanings.includes('name'));
  const lacking = layouts.length === 0 ? 'pickSheet' : nameless && 'pickName';

  function sheetLine({ name, headed, named, used }) {
    return (
      <ListLine
        title={t('roster.sheet', { sheet: own(name) })}
        detail={named || used ? null : t('roster.noHeadings')}
        ticked={used}
        disabled={!headed}
        onPress={() => onRoster(withSheetUsed(roster, name, !used))}
      />
    );
  }

  function columnLine({ layout, column, opens }) {
    const [heading, sample] = [layout.headings[column], layout.samples[column]];
    return (
      <Inset>
        {opens && layouts.length > 1 && (
          <Ink kind="heading">{t('roster.sheet', { sheet: list(layout.sheets) })}</Ink>
        )}
        <ChoiceEntry
          label={heading ? own(heading) : t('roster.column', { number: column + 1 })}
          hint={sample && t('roster.sample', { sample: own(sample) })}
          options={MEANINGS.map((value) => ({ value, label: t(`roster.meanings.${value}`) }))}
          value={layout.meanings[column]}
          onChange={(meaning) => onRoster(withMeaning(roster, layout.key, column, meaning))}
        />
      </Inset>
    );
  }

  return (
    <StepFrame step={step} onward={{ onPress: readOn, disabled: Boolean(lacking) }}>
      <LongList
        items={[...sheets, ...layouts.flatMap(filledColumns)]}
        header={
          <Advice tone={lacking ? 'bad' : 'info'}>{t(`roster.${lacking || 'columnsHint'}`)}</Advice>
        }
        renderLine={(item) => (item.sheet ? sheetLine(item.sheet) : columnLine(item))}
      />
    </StepFrame>
  );
}
