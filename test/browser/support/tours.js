// The way to every route, sheet and dialog, by feature. A visit is a link, then its steps:
//   'common.save' or /pattern/   taps the control with that text
//   { DueSheet: step }           takes the step, which must open that sheet
//   a function                   is called with the page and the locale
import { TODAY } from '../../support/academy.js';
import { fill, setDay } from './app.js';
import { LEAVER_ID, LONG_CLASS, LONG_NAME, LONG_TITLE, awkwardTutor } from './awkward.js';

const CLOSE = 'common.close';
const CANCEL = 'common.cancel';
const MENU = 'common.moreActions';
const SAVE = 'common.save';

/** These only uncover what has been seen already. */
export const WAYS_BACK = [
  CLOSE,
  CANCEL,
  'common.keepEditing',
  'backup.notYet',
  'pin.writtenDown',
  'clock.billAll',
  'import.choices.another',
  'import.meanings.balance',
];

const types =
  (fields) =>
  (page, { t }) =>
    fill(page, Object.fromEntries(Object.entries(fields).map(([key, text]) => [t(key), text])));

const reopensOn = (day) => (page) => setDay(page, day).then(() => page.reload());

const typesDate = (day) => (page, locale) =>
  types({
    'clock.day': day.slice(8),
    'common.month': locale.monthName(day),
    'clock.year': day.slice(0, 4),
  })(page, locale);

/** A tour starts from `awkwardAcademy` with Pro, unless it names its own `database` or `pro`. */
export const TOURS = {
  students: {
    visits: [
      ['/students'],
      [
        '/student/1',
        { FamilySheet: 'family.with' },
        CLOSE,
        'student.call',
        CANCEL,
        ...['payments', 'attendance', 'history'].map((tab) => `student.tabs.${tab}`),
        { StudentMenu: MENU },
        { DeleteStudentSheet: 'deleteStudent.title' },
        { LeavingSheet: 'deleteStudent.leaveInstead' },
      ],
      [`/student/${LEAVER_ID}`, MENU, { RestoreStudentSheet: 'leaving.restore' }],
      [
        '/student/form',
        LONG_CLASS,
        'student.discounts.percent',
        'admission.saveAndAdd',
        types({
          'student.name': '7',
          'classes.fee': '12500',
          'student.rollNo': '1',
          'student.joinDate': '2026-11-20',
        }),
        'admission.saveAndAdd',
        'twin.saveAnyway',
        CANCEL,
        'student.more',
        { CartoonSheet: 'student.cartoon' },
      ],
      [
        '/student/form?id=1',
        types({ 'student.joinDate': '2027-03-01' }),
        SAVE,
        'beforeJoining.keep',
      ],
    ],
  },
  fees: {
    visits: [
      [
        '/student/1',
        { PastDueSheet: 'fees.addPastDue' },
        CLOSE,
        { DueSheet: 'status.partial' },
        { AmountEditSheet: 'fees.editAmount' },
        CLOSE,
        LONG_TITLE,
        { DeletionSheet: 'common.delete' },
        CLOSE,
        LONG_TITLE,
        { WaiverSheet: 'fees.waiveCharge' },
        'fees.waiveCharge',
        'status.waived',
        { UndoWaiverSheet: 'fees.undoWaiver' },
      ],
      ['/history', { ActionEntriesSheet: 'history.andMore' }],
      [
        '/',
        { ConfirmDateSheet: reopensOn('2027-09-10') },
        typesDate('2027-09-10'),
        'clock.confirm',
        'clock.billAll',
        'tabs.index',
        { ConfirmDateSheet: reopensOn(TODAY) },
        typesDate(TODAY),
        'clock.confirm',
        { FutureRecordsSheet: 'clock.future' },
      ],
    ],
  },
  payments: {
    visits: [
      [
        '/collection',
        { CancelledReceiptSheet: 'payments.cancelled' },
        CLOSE,
        { RefundDetailsSheet: 'refund.one' },
        { CorrectRefundSheet: 'payments.correct' },
        CLOSE,
        { ReceiptSheet: /(Bukhari|بخاری).*Easypaisa/ },
        { CorrectPaymentSheet: 'payments.correct' },
        CLOSE,
        'collection.chooseRange',
      ],
      ['/collected', /(Bukhari|بخاری).*Easypaisa/, { DeletePaymentSheet: 'common.delete' }],
      ['/student/3', MENU, { RefundSheet: 'refund.give' }],
      [
        '/pay',
        { PaymentSheet: LONG_NAME },
        'family.payForAll',
        types({ 'payments.method': 'Easypaisa', 'payments.transactionField': '12345678901' }),
        'payments.save',
        { ReceiptSheet: 'payments.saveAnyway' },
        'common.done',
      ],
    ],
  },
  classes: {
    visits: [
      ['/classes'],
      [
        '/class/1',
        'classes.tabs.tests',
        { ClassMenu: MENU },
        { AddChargeSheet: 'charge.add' },
        CLOSE,
        'classes.tabs.students',
        'classes.select',
        'common.selectAll',
        { ClassWaiverSheet: 'classWaiver.title' },
        CLOSE,
        { MoveSheet: 'move.short' },
      ],
      ['/class/add-students?id=1', 'student.roll', { AddToClassSheet: 'addToClass.next_one' }],
      [
        '/class/form?id=1',
        'classes.delete',
        CANCEL,
        types({ 'classes.fee': '125000' }),
        'common.back',
        'common.keepEditing',
        SAVE,
        'reprice.later',
      ],
      ['/fee-grid?classId=1'],
    ],
  },
  attendance: {
    visits: [
      ['/attendance', { HolidaySheet: 'holiday.mark' }],
      ['/class/1', 'classes.tabs.registers', { MissedLessonsSheet: /missed the last|لگاتار/ }],
      ['/attendance-grid?classId=1', { BlankSheetMonths: 'grids.blank' }],
      [
        '/register?classId=1',
        { RegisterMenu: MENU },
        { MoveRegisterSheet: 'attendance.move' },
        CLOSE,
        { StudentMarkSheet: LONG_NAME },
        'attendance.clear',
        'calendar.previousDay',
        'common.keepEditing',
      ],
      ['/tests/marks?id=1', 'attendance.absent'],
      ['/', { UnsavedSheetList: 'drafts.several' }],
    ],
  },
  exams: {
    visits: [
      ['/tests', 'exams.add'],
      ['/tests/1', { ShareResultsSheet: 'exams.share' }],
      ['/tests/form'],
      ['/tests/form?id=1', 'tests.delete', CANCEL],
      ['/exams/1'],
      [
        '/exams/3',
        'exams.results',
        { ExamResultSheet: /Naqshbandi|نقشبندی/ },
        CLOSE,
        'exams.share',
        'exams.sheetPdf',
        CANCEL,
      ],
      ['/exams/form?id=3', 'exams.delete', 'exams.keepTests'],
      ['/exams/combine'],
      ['/settings/grades'],
      ['/student/1', 'student.tabs.results', { ResultCardSheet: 'resultCards.share' }],
    ],
  },
  messages: {
    visits: [
      ['/absentees?classId=1'],
      ['/reminders', 'bulkReminders.begin', { FamilyLanguageSheet: 'templates.language' }],
      ['/round?kind=reminder', 'round.stop'],
      ['/promises', { PromiseSheet: 'promises.states.today' }],
      ['/notice', 'notices.types.time', 'notices.types.other'],
      [
        '/templates',
        { TemplateSheet: 'templates.kinds.reminder' },
        CLOSE,
        { AccountsSheet: 'accounts.title' },
      ],
    ],
  },
  teachers: {
    visits: [
      ['/teachers'],
      ['/teachers/form?id=1'],
      [
        '/teachers/1',
        'teachers.paidOut',
        { TeacherMenu: MENU },
        'teachers.delete',
        { TeacherLeavingSheet: 'teachers.markLeft' },
        CLOSE,
        { PayoutSheet: 'teachers.pay' },
        types({ 'common.amount': '900000' }),
        SAVE,
        CANCEL,
      ],
    ],
  },
  reports: {
    visits: [
      [
        '/expenses',
        { RepeatSheet: 'expenses.repeat' },
        CLOSE,
        { ExpenseSheet: 'expenses.kinds.rent' },
        'common.delete',
        CANCEL,
      ],
      ['/reports', 'reports.attendance', { MonthRegistersSheet: LONG_CLASS }],
      ['/class-fees?classId=1'],
      ['/adjustments?kind=charges'],
      ['/dues'],
      ['/dues-list', LONG_CLASS],
    ],
  },
  import: {
    visits: [
      ['/export', { FileReadySheet: 'export.make' }],
      [
        '/import',
        'import.choose',
        'import.meanings.balance',
        'import.next',
        { RowSheet: 'import.row' },
        'import.leaveOut',
        { QuestionSheet: 'import.answer' },
        'import.choices.another',
        'import.groups.toAdd',
        { WhichRowSheet: LONG_NAME },
        CLOSE,
        'import.next',
        { ClassNameSheet: 'import.rename' },
        CLOSE,
        'import.next',
        'import.withBalances.later',
        'import.import_other',
        'tabs.index',
      ],
      ['/import', 'import.undo', CANCEL],
    ],
  },
  backup: {
    visits: [
      [
        '/settings/backup',
        'backup.now',
        'backup.notYet',
        'restore.start',
        { RestoredSheet: 'restore.replace' },
        'common.done',
      ],
      ['/settings/backup', 'copies.before.restore', CANCEL],
    ],
  },
  settings: { visits: [['/more'], ['/settings/academy'], ['/settings/letterhead']] },
  // Each link starts the app afresh, which locks it.
  pin: {
    visits: [
      [
        '/settings',
        { NewPinSheet: 'pin.title' },
        (page, { t }) =>
          fill(page, { [t('pin.new', { digits: 4 })]: '2468', [t('pin.again')]: '2468' }),
        SAVE,
        'pin.writtenDown',
        { PinMenu: 'pin.title' },
      ],
      ['/history', types({ 'pin.field': '1111' }), 'pin.forgot', 'pin.requestReset'],
      ['/', 'pin.showTotals', 'pin.forgot', CANCEL, 'tabs.collection'],
    ],
  },
  pro: { pro: false, visits: [['/paywall?feature=students'], ['/', 'tabs.more']] },
  tutor: {
    database: awkwardTutor,
    visits: [
      [
        '/',
        'lessons.mark',
        { DueTodaySheet: 'dueToday.line' },
        CLOSE,
        'tabs.students',
        'tabs.classes',
      ],
      ['/attendance'],
      ['/student/1', 'student.tabs.attendance'],
      ['/student/form'],
    ],
  },
  onboarding: {
    database: () => undefined,
    visits: [
      [
        '/onboarding',
        'onboarding.tutor',
        'onboarding.academy',
        types({ 'academy.name': '7' }),
        'onboarding.begin',
        'tabs.students',
        'tabs.collection',
      ],
    ],
  },
};
