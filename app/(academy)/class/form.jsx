// Opens a class, or with `id` changes or deletes one.
import { router, useLocalSearchParams } from 'expo-router';
import { PageWhenRead } from '@/components/common/ReadResult.jsx';
import { confirmDeletion, useAttempt } from '@/components/common/actions.js';
import {
  BoundAmount,
  BoundOptions,
  BoundText,
  BoundTime,
  SubmitButton,
  useBound,
} from '@/components/common/formFields.jsx';
import { useEntryForm } from '@/components/common/useSchemaForm.js';
import { offerRepricing } from '@/components/fees/offerRepricing.jsx';
import {
  amendClass,
  openClass,
  readClass,
  readEnrolledIds,
  removeClass,
} from '@/data/classes/classes.js';
import { classAsTyped, classEntry } from '@/rules/classes.js';
import { WEEK } from '@/rules/days.js';
import { readBooks, writeBooks } from '@/state/database.js';
import { useWords } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';
import {
  Across,
  DeleteButton,
  PageFrame,
  Scrolling,
  SwitchLine,
  askOwner,
  flash,
  leavePage,
} from '@/ui/index.js';

const NEW_CLASS = {
  name: '',
  days: [1, 2, 3, 4, 5, 6],
  startTime: '16:00',
  endTime: '17:00',
  monthlyFee: '',
  active: true,
};

async function readAsTyped(db, classId) {
  return classId ? classAsTyped(await readClass(db, classId)) : NEW_CLASS;
}

export default function ClassDetailsPage() {
  const { t } = useWords();
  const classId = Number(useLocalSearchParams().id) || null;
  const title = t(classId ? 'classes.edit' : 'classes.add');
  return (
    <PageWhenRead reading={useRead(readAsTyped, classId)} title={title}>
      {(initial) => <ClassFields title={title} classId={classId} initial={initial} />}
    </PageWhenRead>
  );
}

function ClassFields({ title, classId, initial }) {
  const { t, own } = useWords();
  const form = useEntryForm({
    schema: classEntry,
    initial,
    save: (typed) =>
      classId ? writeBooks(amendClass, classId, typed) : writeBooks(openClass, typed),
    async after(repricings) {
      if (classId) await offerRepricing(repricings);
      flash(t('common.saved'));
      leavePage();
    },
  });
  const [active] = useBound({ form, name: 'active' });

  const [remove] = useAttempt(async () => {
    const { length: count } = await readBooks(readEnrolledIds, classId);
    if (count === 0) {
      await confirmDeletion(
        {
          title: t('common.deleteNamed', { name: own(initial.name) }),
          body: t('classes.deleteEffect'),
        },
        async () => {
          await writeBooks(removeClass, classId);
          form.reset();
          router.dismissTo('/classes');
        },
      );
      return;
    }
    const choices = initial.active ? [{ title: t('classes.makeInactive'), value: true }] : [];
    if (
      await askOwner({
        title: t('classes.cannotDelete'),
        body: t('refused.classHasStudents', { count }),
        choices,
      })
    ) {
      active.onChange(false);
      await form.submit();
    }
  });

  const days = WEEK.map((value) => ({ value, label: t(`calendar.shortWeekdays.${value}`) }));
  return (
    <PageFrame title={title} unsaved={form.unsaved} footer={<SubmitButton form={form} />}>
      <Scrolling>
        <BoundText form={form} name="name" label={t('classes.name')} autoCapitalize="words" />
        <BoundAmount form={form} name="monthlyFee" label={t('classes.fee')} />
        <BoundOptions several form={form} name="days" label={t('classes.days')} options={days} />
        <Across even>
          <BoundTime form={form} name="startTime" label={t('classes.starts')} />
          <BoundTime form={form} name="endTime" label={t('classes.ends')} />
        </Across>
        <SwitchLine label={t('classes.active')} detail={t('classes.activeHint')} {...active} />
        {classId ? <DeleteButton title={t('classes.delete')} onPress={remove} /> : null}
      </Scrolling>
    </PageFrame>
  );
}
