export const billingModule = {};
