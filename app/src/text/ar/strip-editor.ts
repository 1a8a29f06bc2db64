export const stripEditor = {} as const;
