// Schema 2: attendance.

export const ATTENDANCE_SQL = '';
