export const BILLING_SCREENS = {};
