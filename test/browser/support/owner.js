// The owner's everyday jobs, in either language. Each starts and ends on Home.
import { createLocale } from '../../../src/i18n/locale.js';
import { MINOR } from '../../../src/rules/money.js';
import { expectFigure, fill, mark, tap } from './app.js';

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

  return {
    ...locale,
    rupees,
    press,
    open,
    type,
    async sees(figures) {
      for (const [key, amount] of Object.entries(figures))
        await expectFigure(page, `${t(`figures.${key}`)} ${rupees(amount)}`);
    },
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
    async visits(tab, name, job) {
      await press(tab);
      await open(name);
      await job();
      await press('common.back', 'tabs.index');
    },
  };
}
