import {getButton, openTab} from './flows';

export const openProfileRow = async (page, title) => {
  await openTab(page, 'Profile');
  await getButton(page, new RegExp(`^${title}`)).click();
};

export const openUpgrade = async page => {
  await openProfileRow(page, 'Admin Console');
  await getButton(page, 'Upgrade').click();
};

export const openInbox = page =>
  getButton(page, /^Notifications(, \d+ unread)?$/).click();

/** Sets the result of the fake store's next calls. */
export const setBillingOutcome = (page, outcome) =>
  page.evaluate(value => window.standIns.billing.setOutcome(value), outcome);

/** Drops the page's receipt requests. Resolves to the function that lets them through again. */
export const blockReceipts = async page => {
  await page.route('**/subscription', route => route.abort());
  return () => page.unroute('**/subscription');
};
