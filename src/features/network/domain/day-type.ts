export const DAY_TYPES = ['SAT_WED', 'THU', 'FRI_HOL'] as const;
export type DayType = (typeof DAY_TYPES)[number];
