// All the English text, one file for each feature.
import attendance from './attendance.js';
import backup from './backup.js';
import classes from './classes.js';
import common from './common.js';
import exams from './exams.js';
import expenses from './expenses.js';
import exportText from './export.js';
import fees from './fees.js';
import history from './history.js';
import home from './home.js';
import importText from './import.js';
import messages from './messages.js';
import payments from './payments.js';
import pdf from './pdf.js';
import pin from './pin.js';
import pro from './pro.js';
import reports from './reports.js';
import settings from './settings.js';
import students from './students.js';
import teachers from './teachers.js';

export const ENGLISH = [
  attendance,
  backup,
  classes,
  common,
  exams,
  expenses,
  exportText,
  fees,
  history,
  home,
  importText,
  messages,
  payments,
  pdf,
  pin,
  pro,
  reports,
  settings,
  students,
  teachers,
];
