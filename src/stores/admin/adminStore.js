export const createAdminStore = () => ({});
