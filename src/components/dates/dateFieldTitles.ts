export const DATE_FIELD_TITLES = { startAt: 'Start', dueAt: 'Due' } as const;
