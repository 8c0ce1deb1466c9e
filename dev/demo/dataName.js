// The demo keeps its database, photos and settings apart from the real ones.

export const DATA_NAME = 'qalamdan-demo';
