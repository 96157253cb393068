export const beginners = {} as const;
