export const watchAreas = {} as const;
