export const createAdminApi = () => ({});
