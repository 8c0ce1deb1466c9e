// Schema 2: import.

export const IMPORT_SQL = '';
