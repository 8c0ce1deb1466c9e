// The name under which the database, files and settings are kept on the phone.

export const DATA_NAME = 'qalamdan';
