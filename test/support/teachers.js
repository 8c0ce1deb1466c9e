// Teachers for a test's history, and their pay worked out on paper, apart from the app's code.
import * as fc from 'fast-check';
import { shiftDay } from '../../src/rules/days.js';
import { TODAY, aClass, aPayment, aStudent } from './academy.js';
import { histories } from './histories.js';

export const aTeacher = (teacher, terms) => ({ do: 'teacher', teacher, ...terms });
export const aPayout = (teacher, amount, more) => ({ do: 'payTeacher', teacher, amount, ...more });

/** Asif has 60% of class A since February, where Ali has paid 3,000. He has earned 1,800. */
export const ASIF_ON_A_SHARE = [
  { ...aClass(), on: '2027-02-01' },
  aTeacher('Asif', { shares: { A: 60 } }),
  aStudent('Ali'),
  aPayment('Ali', 3000, { on: TODAY }),
];

const teacher = fc.constantFrom('Asif', 'Nadia', 'Zahid');
const percent = fc.constantFrom(15, 33, 33, 50, 50, 67, 100, 101, 12.5);
const teacherStep = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      do: fc.constant('teacher'),
      teacher,
      salary: fc.constantFrom(undefined, undefined, 5000, 12_345),
      shares: fc.record({ Physics: percent, Maths: percent }, { requiredKeys: [] }),
    }),
  },
  fc.record({ do: fc.constant('payTeacher'), teacher, amount: fc.constantFrom(1, 960, 50_000, 0) }),
  fc.constant({ do: 'removeFuture' }),
);

/** Random histories with teachers' steps among the rest, some with the clock set back. */
export function historiesWithTeachers() {
  const insertion = fc.tuple(fc.nat(), fc.constantFrom(0, 0, 0, -40, -100), teacherStep);
  return fc
    .tuple(
      histories(),
      fc.array(insertion, { minLength: 4, maxLength: 14 }),
      fc.constantFrom(0, 0, -45),
    )
    .map(([history, insertions, lastShift]) => {
      let day;
      const dated = history.steps.map((step) => ({ ...step, on: (day = step.on ?? day) }));
      const steps = dated.flatMap((step, index, { length }) => [
        step,
        ...insertions
          .filter(([place]) => 3 + (place % (length - 3)) === index)
          .map(([, shift, more]) => ({ ...more, on: shiftDay(step.on, shift) })),
      ]);
      const closing = { do: 'open', on: shiftDay(steps.at(-1).on, lastShift) };
      return { ...history, steps: [...steps, closing] };
    });
}

const monthNumber = (day) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));

/**
 * Keeps a page for each teacher, with a line for every month. `feesPaid` are `{ month, className,
 * paid }`. Gives the `teachers` as a replay reports them, and the teachers' steps `refused`.
 */
export function referenceTeachers(steps, feesPaid) {
  const horizon = Math.max(...steps.map(({ on }) => monthNumber(on)));
  const [pages, refused] = [{}, []];

  function writeTerms({ teacher: name, on, salary = 0, shares = {} }) {
    const lines = { ...pages[name]?.lines };
    for (let month = monthNumber(on); month <= horizon; month += 1) {
      lines[month] = { salary, shares };
      for (const [className, own] of Object.entries(shares)) {
        let total = own;
        for (const [other, page] of Object.entries(pages))
          if (other !== name) total += page.lines[month]?.shares[className] ?? 0;
        if (total > 100 || !Number.isInteger(own)) return false;
      }
    }
    pages[name] = { lines, paid: pages[name]?.paid ?? 0 };
    return true;
  }

  function pay({ teacher: name, amount }) {
    if (!pages[name] || amount <= 0) return false;
    pages[name].paid += amount;
    return true;
  }

  steps.forEach((step, index) => {
    if ({ teacher: writeTerms, payTeacher: pay }[step.do]?.(step) === false)
      refused.push(index + 1);
  });

  const teachers = {};
  for (const [name, { lines, paid }] of Object.entries(pages)) {
    let earned = 0;
    for (const [month, { salary, shares }] of Object.entries(lines)) {
      if (Number(month) > monthNumber(steps.at(-1).on)) continue;
      earned += salary;
      for (const fees of feesPaid.filter((each) => monthNumber(each.month) === Number(month)))
        earned += Math.floor((fees.paid * (shares[fees.className] ?? 0) + 50) / 100);
    }
    teachers[name] = { earned, paid };
  }
  return { teachers, refused };
}
