// Schema 2: teachers.

export const TEACHERS_SQL = '';
