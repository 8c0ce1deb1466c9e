// The import's third step: the new classes, each with a fee to confirm.
import { useState } from 'react';
import * as v from 'valibot';
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { BoundText } from '@/components/common/formFields.jsx';
import { rosterWords } from '@/i18n/importText.js';
import { classEntry } from '@/rules/classes.js';
import { tidy } from '@/rules/text.js';
import { useWords } from '@/state/useLocale.js';
import {
  Across,
  Advice,
  Down,
  GlyphButton,
  Ink,
  Labelled,
  LongList,
  NothingYet,
  WritingBox,
  askOwner,
  raiseSheet,
} from '@/ui/index.js';
import { Inset } from './Inset.jsx';
import { StepFrame } from './StepFrame.jsx';

const nameEntry = v.object({ name: classEntry.entries.name });

export function ClassFeesStep({ step, draft: { academy, plan }, choose, onDone }) {
  const words = useWords();
  const { t, problem, own } = words;
  const { names } = rosterWords(words);
  const [pressed, setPressed] = useState(false);
  const { newClasses, classless } = plan;
  const unpriced = newClasses.filter(({ refusal }) => refusal);

  function rename(from) {
    const onName = (to) => choose((now) => ({ renamed: [...now.renamed, [from, to]] }));
    raiseSheet(ClassNameSheet, { from, onName });
  }

  function confirm() {
    setPressed(true);
    if (unpriced.length === 0) onDone();
    else askOwner({ title: t('roster.feesMissing'), body: names(unpriced) });
  }

  function feeLine({ name, headcount, typedFee, refusal }) {
    const error = refusal && (pressed || typedFee) && problem(refusal);
    return (
      <Inset>
        <Across>
          <Down grow>
            <Ink kind="strong">{name}</Ink>
            <Ink kind="secondary">{t('students.count', { count: headcount })}</Ink>
          </Down>
          <GlyphButton
            icon="create-outline"
            label={t('roster.rename', { name: own(name) })}
            onPress={() => rename(name)}
          />
        </Across>
        <Labelled label={t('classes.fee')} error={error}>
          <WritingBox
            digits
            selectTextOnFocus
            inputMode="numeric"
            label={t('roster.feeOf', { name: own(name) })}
            lead={<Ink tone="secondary">{academy.currency}</Ink>}
            invalid={Boolean(error)}
            value={typedFee}
            onChange={(typed) =>
              choose((now) => ({ fees: [...new Map(now.fees).set(name, typed)] }))
            }
          />
        </Labelled>
      </Inset>
    );
  }

  const header = (
    <>
      {newClasses.length > 0 && <Advice>{t('roster.classesHint')}</Advice>}
      {classless.length > 0 && (
        <Advice tone="warn" action={{ title: t('roster.giveClass'), onPress: () => rename('') }}>
          {t('roster.classless', { names: names(classless) })}
        </Advice>
      )}
    </>
  );
  return (
    <StepFrame
      step={step}
      onward={{
        title: t(newClasses.length > 0 ? 'roster.confirmFees' : 'roster.next'),
        onPress: confirm,
      }}
    >
      <LongList
        items={newClasses}
        keyOf={({ name }) => name}
        renderLine={feeLine}
        header={header}
        footer={newClasses.length > 0 && <Ink kind="secondary">{t('roster.timetableHint')}</Ink>}
        empty={
          classless.length === 0 ? (
            <NothingYet icon="book-outline" title={t('roster.noNewClasses')} />
          ) : null
        }
      />
    </StepFrame>
  );
}

function ClassNameSheet({ from, onName }) {
  const { t, own } = useWords();
  return (
    <FormSheet
      title={from ? t('roster.rename', { name: own(from) }) : t('roster.giveClass')}
      schema={nameEntry}
      initial={{ name: from }}
      save={({ name }) => onName(tidy(name))}
      done={t('common.done')}
    >
      {(form) => (
        <BoundText
          form={form}
          name="name"
          label={t('classes.name')}
          hint={t('roster.renameHint')}
        />
      )}
    </FormSheet>
  );
}
