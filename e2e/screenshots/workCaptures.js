import {getDateInZone} from '../../src/domain/calendarDates';
import {ZONE} from '../../test/support/work';
import {
  DEMO_ORG_NAME,
  getButton,
  getDemoAccount,
  openTab,
} from '../support/flows';
import {captureScreen} from './captureScreen';

export const TODAY = getDateInZone(Date.now(), ZONE);

export const LONG_NAMES = [
  'Maya Okafor',
  'Bartholomew Featherstonehaugh-Cholmondeley 🏃',
  'ليلى الحسيني',
];

export const closeScreen = page => getButton(page, /^(Back|Close)$/).click();

export const openDemoWork = async (openAs, loginName) => {
  const page = await openAs(getDemoAccount(loginName), DEMO_ORG_NAME);
  await openTab(page, 'Work');
  await page.getByText('so far this week').waitFor();
  return page;
};

export const captureWithText = async (page, text, screenName) => {
  await page.getByText(text).filter({visible: true}).first().waitFor();
  await captureScreen(page, `work/${screenName}`);
};

/** Presses `buttonName`, waits for `text`, and captures the screen. */
export const openAndCapture = async (page, buttonName, text, screenName) => {
  await getButton(page, buttonName).first().click();
  await captureWithText(page, text, screenName);
};
