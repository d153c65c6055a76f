export const clipboard = { copy: async text => navigator.clipboard.writeText(text) };
