export const createBillingStore = () => ({});
