export const createBillingApi = () => ({});
