// Written by `npm run api` from the server. Do not edit.
export const limits = {} as const;

export const enums = {} as const;
