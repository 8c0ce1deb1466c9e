// The import's third step: the new classes, with their names and fees.
import * as v from 'valibot';
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { FormText } from '@/components/common/formFields.jsx';
import { importText } from '@/i18n/importText.js';
import { useLocale } from '@/i18n/useLocale.js';
import { classSchema } from '@/rules/classes.js';
import { cleanText } from '@/rules/text.js';
import {
  AppText,
  EmptyMessage,
  FieldFrame,
  HStack,
  IconOnlyButton,
  InputBox,
  Notice,
  SwitchRow,
  VStack,
  VirtualList,
  openSheet,
  showDialog,
} from '@/ui/index.js';
import { Inset } from './Inset.jsx';
import { StepFrame } from './StepFrame.jsx';

const MOST_PAIRS = 30;
const nameSchema = v.object({ name: classSchema.entries.name });

export function ClassesStep({
  step,
  draft: { academy, rows, choices, found, plan },
  choose,
  onDone,
}) {
  const locale = useLocale();
  const { t, errorText, isolate } = locale;
  const { names } = importText(locale);

  const { newClasses } = plan;
  const classless = plan.students.filter(({ left, classes }) => !left && classes.length === 0);
  const mistyped = newClasses.filter(({ refusal }) => refusal);

  function rename(from) {
    const onName = (to) => choose((now) => ({ renamed: [...now.renamed, [from, to]] }));
    openSheet(ClassNameSheet, { from, onName });
  }

  function confirm() {
    if (mistyped.length === 0) onDone();
    else showDialog({ title: t('import.feesWrong'), body: names(mistyped) });
  }

  function feeLine({ name, headcount, typedFee, refusal }) {
    const error = refusal && errorText(refusal);
    return (
      <Inset>
        <HStack>
          <VStack grow>
            <AppText kind="strong">{name}</AppText>
            <AppText kind="secondary">{t('students.count', { count: headcount })}</AppText>
          </VStack>
          <IconOnlyButton
            icon="create-outline"
            label={t('import.rename', { name: isolate(name) })}
            onPress={() => rename(name)}
          />
        </HStack>
        <FieldFrame label={t('classes.fee')} error={error}>
          <InputBox
            digits
            selectTextOnFocus
            inputMode="numeric"
            label={t('import.feeOf', { name: isolate(name) })}
            lead={<AppText tone="secondary">{academy.currency}</AppText>}
            invalid={Boolean(error)}
            value={typedFee}
            onChange={(typed) =>
              choose((now) => ({ fees: [...new Map(now.fees).set(name, typed)] }))
            }
          />
        </FieldFrame>
      </Inset>
    );
  }

  const header = (
    <>
      {newClasses.length > 0 && <Notice>{t('import.classesHint')}</Notice>}
      {rows.some(({ values }) => values?.section) && (
        <SwitchRow
          label={t('import.bySection')}
          value={choices.bySection}
          onChange={(bySection) => choose(() => ({ bySection }))}
        />
      )}
      {found.pairs.slice(0, MOST_PAIRS).map(({ key, name, whole }) => (
        <SwitchRow
          key={key}
          label={t('import.keepWhole', { name: isolate(name) })}
          value={whole}
          onChange={(value) => choose((now) => ({ keptWhole: { ...now.keptWhole, [key]: value } }))}
        />
      ))}
      {classless.length > 0 && (
        <Notice tone="warn" action={{ title: t('import.giveClass'), onPress: () => rename('') }}>
          {t('import.classless', { names: names(classless) })}
        </Notice>
      )}
    </>
  );
  return (
    <StepFrame
      step={step}
      onward={{
        onPress: confirm,
      }}
    >
      <VirtualList
        items={newClasses}
        keyOf={({ name }) => name}
        renderRow={feeLine}
        header={header}
        footer={
          newClasses.length > 0 && <AppText kind="secondary">{t('import.timetableHint')}</AppText>
        }
        empty={
          classless.length === 0 ? (
            <EmptyMessage icon="book-outline" title={t('import.noNewClasses')} />
          ) : null
        }
      />
    </StepFrame>
  );
}

function ClassNameSheet({ from, onName }) {
  const { t, isolate } = useLocale();
  return (
    <FormSheet
      title={from ? t('import.rename', { name: isolate(from) }) : t('import.giveClass')}
      schema={nameSchema}
      initial={{ name: from }}
      save={({ name }) => onName(cleanText(name))}
      done={t('common.done')}
    >
      {(form) => (
        <FormText form={form} name="name" label={t('classes.name')} hint={t('import.renameHint')} />
      )}
    </FormSheet>
  );
}
