export const createWorkStore = () => ({});
