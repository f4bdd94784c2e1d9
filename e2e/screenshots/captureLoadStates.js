import {getButton} from '../support/flows';
import {captureScreen} from './captureScreen';

/** Holds the requests for `url` while `openScreen` runs, captures the loading and error states, then retries. */
export const captureLoadStates = async (page, name, url, openScreen) => {
  const heldRoutes = [];
  await page.route(url, route => heldRoutes.push(route));
  await Promise.all([page.waitForRequest(url), openScreen()]);
  await captureScreen(page, `${name}-loading`);
  await page.route(url, route => route.abort());
  await Promise.allSettled(heldRoutes.map(route => route.abort()));
  await getButton(page, 'Try again').first().waitFor();
  await captureScreen(page, `${name}-error`);
  await page.unroute(url);
  await getButton(page, 'Try again').first().click();
};
