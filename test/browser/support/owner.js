// The owner's everyday jobs, in either language. Each starts and ends on Home.
import { createLocale } from '../../../src/i18n/locale.js';
import { MINOR } from '../../../src/rules/money.js';
import { expect, expectFigure, fill, mark, tap } from './app.js';

export function ownerAt(page, language) {
  const locale = createLocale(language, { currency: 'Rs' });
  const { t } = locale;
  const rupees = (amount) => locale.money(amount * MINOR);

  async function press(...keys) {
    for (const key of keys) await tap(page, t(key), /tabs\./.test(key) ? 'tab' : 'button');
  }
  const open = (name, role = 'button') => page.getByRole(role, { name }).tap();
  const type = (fields) =>
    fill(page, Object.fromEntries(Object.entries(fields).map(([key, text]) => [t(key), text])));

  async function sees(figures, area = 'figures') {
    for (const [key, amount] of Object.entries(figures))
      await expectFigure(page, `${t(`${area}.${key}`)} ${rupees(amount)}`);
  }

  async function visits(tab, name, job) {
    await press(tab);
    await open(name);
    await job();
    await press('common.back', 'tabs.index');
  }

  return {
    ...locale,
    rupees,
    press,
    open,
    type,
    sees,
    async collects(name, amount, { family } = {}) {
      await press('payments.add');
      await open(name);
      if (family) await open(t('family.payForAll'), 'checkbox');
      else await type({ 'common.amount': String(amount) });
      await tap(page, t('payments.save', { amount: rupees(amount), how: t('payments.inCash') }));
      await press('common.done');
    },
    async takesRegister(className, absentee) {
      await open(className);
      if (absentee) await mark(page, absentee, t('attendance.absent'));
      await press('common.save', ...(absentee ? ['common.done'] : []));
    },
    visits,
    async hires(name, className, percent) {
      await visits('tabs.more', t('more.teachers'), async () => {
        await press('teachers.add');
        await tap(page, className, 'checkbox');
        await type({ 'teachers.name': name });
        await fill(page, {
          [t('teachers.shareIn', { name: locale.isolate(className) })]: String(percent),
        });
        await press('common.save');
        await expect(page.getByRole('button', { name })).toBeVisible();
      });
    },
    /** Checks the figures on a teacher's page, then does any `job` there. */
    async seesTeacher(name, figures, job) {
      await visits('tabs.more', t('more.teachers'), async () => {
        await open(name);
        await sees(figures, 'teachers');
        await job?.();
        await press('common.back');
      });
    },
    /** Changes a student's monthly fee `from` one amount `to` an agreed one, from next month. */
    async agreesFee(name, { from, to }) {
      const aMonth = (amount) =>
        page.getByRole('main').getByText(t('classes.feeAMonth', { amount: rupees(amount) }));
      await visits('tabs.students', name, async () => {
        await expect(aMonth(from)).toBeVisible();
        await press('student.edit');
        await type({ 'classes.fee': String(to) });
        await press('common.save', 'reprice.later');
        await expect(aMonth(to)).toBeVisible();
      });
    },
  };
}
