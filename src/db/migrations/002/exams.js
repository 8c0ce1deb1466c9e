// Schema 2: exams.

export const EXAMS_SQL = '';
