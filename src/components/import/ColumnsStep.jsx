// The import's first step: the questions about the file, which sheets are read, and what each column means.
import { useState } from 'react';
import { importText } from '@/i18n/importText.js';
import { useLocale } from '@/i18n/useLocale.js';
import { MEANINGS } from '@/spreadsheet/import/columns.js';
import { AppButton, AppText, ListItem, Notice, PickerField, VirtualList } from '@/ui/index.js';
import { FileQuestion } from './FileQuestion.jsx';
import { Inset } from './Inset.jsx';
import { StepFrame } from './StepFrame.jsx';

export function ColumnsStep({ step, draft: { reading }, onAnswer, onDone }) {
  const locale = useLocale();
  const { t, isolate, list } = locale;
  const text = importText(locale);
  const { sheets, layouts, questions } = reading;
  const lacking = layouts.length === 0 ? 'pickSheet' : !reading.named && 'pickName';
  const [showsAll, setShowsAll] = useState(questions.length === 0 || Boolean(lacking));
  const unanswered = questions.filter(({ answer }) => !answer).length;

  const items = [
    ...(sheets.length > 1 ? sheets.map((sheet) => ({ key: sheet.key, sheet })) : []),
    ...layouts.flatMap((layout) =>
      layout.columns.map((column) => ({ key: column.key, layout, column })),
    ),
  ];

  function sheetRow({ key, name, tables, hidden, used }) {
    return (
      <ListItem
        title={t('import.sheet', { sheet: isolate(name) })}
        detail={tables.length === 0 ? t('import.noHeadings') : hidden && t('import.hiddenSheet')}
        ticked={used}
        disabled={tables.length === 0}
        onPress={() => onAnswer(key, !used)}
      />
    );
  }

  function columnRow({ layout, column }) {
    return (
      <Inset>
        {column === layout.columns[0] && layouts.length > 1 && (
          <AppText kind="heading">{t('import.sheet', { sheet: list(layout.sheets) })}</AppText>
        )}
        <PickerField
          label={text.columnName(column)}
          hint={text.samples(column)}
          options={MEANINGS.map((value) => ({ value, label: t(`import.meanings.${value}`) }))}
          value={column.meaning}
          onChange={(meaning) => onAnswer(column.key, meaning)}
        />
      </Inset>
    );
  }

  const header = (lacking || questions.length > 0) && (
    <>
      {lacking && <Notice tone="bad">{t(`import.${lacking}`)}</Notice>}
      {questions.map((question) => (
        <FileQuestion
          key={question.key}
          question={question}
          sheets={
            sheets.length > 1 &&
            layouts.length > 1 &&
            layouts.find(({ key }) => question.key.endsWith(` ${key}`))?.sheets
          }
          onAnswer={onAnswer}
        />
      ))}
    </>
  );
  return (
    <StepFrame
      step={step}
      onward={{ onPress: onDone, disabled: !reading.ready }}
      hint={unanswered > 0 && t('import.toAnswer', { count: unanswered })}
    >
      <VirtualList
        items={showsAll ? items : []}
        keyOf={({ key }) => key}
        header={header}
        footer={
          !showsAll && (
            <AppButton
              kind="outline"
              title={t('import.allColumns')}
              onPress={() => setShowsAll(true)}
            />
          )
        }
        renderRow={(item) => (item.sheet ? sheetRow(item.sheet) : columnRow(item))}
      />
    </StepFrame>
  );
}
