import {getButton, openTab, pickDateTime} from './flows';

/** Opens the Work tab, then the screen behind the row or link named `buttonName`. */
export const openWorkScreen = async (page, buttonName) => {
  await openTab(page, 'Work');
  await getButton(page, buttonName).click();
};

export const fillLeaveForm = async (page, {startDate, endDate}) => {
  await getButton(page, 'Request leave').click();
  await pickDateTime(page, 'First day', startDate);
  await pickDateTime(page, 'Last day', endDate);
};

export const openHistory = async page => {
  await openTab(page, 'Profile');
  await getButton(page, /^Admin Console/).click();
  await getButton(page, /^History/).click();
};
