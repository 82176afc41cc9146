export const recalls = {} as const;
