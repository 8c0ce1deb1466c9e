// Schema 2: messages.

export const MESSAGES_SQL = '';
