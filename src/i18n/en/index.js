// All the English text, one file an area.
import backup from './backup.js';
import classes from './classes.js';
import classroom from './classroom.js';
import common from './common.js';
import fees from './fees.js';
import messages from './messages.js';
import papers from './papers.js';
import pro from './pro.js';
import roster from './roster.js';
import settings from './settings.js';
import students from './students.js';

export const ENGLISH = [
  backup,
  classes,
  classroom,
  common,
  fees,
  messages,
  papers,
  pro,
  roster,
  settings,
  students,
];
