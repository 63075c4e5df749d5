export const dataPack = {} as const;
