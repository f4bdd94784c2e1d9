/* global HTMLCanvasElement */
import {getButton} from './flows';

export const getPost = (page, text) =>
  page.getByRole('article').filter({hasText: text});

export const getSheet = page => page.getByRole('dialog');

export const dismissSheet = async page => {
  await page.mouse.click(195, 20);
  await getSheet(page).waitFor({state: 'detached'});
};

export const goBack = page => getButton(page, 'Back').last().click();

export const closeScreen = page => getButton(page, 'Close').last().click();

/** Chooses `actionName` from the menu of the post that holds `text`. */
export const choosePostAction = async (page, text, actionName) => {
  await getButton(getPost(page, text), 'Post options').click();
  await getButton(getSheet(page), actionName).click();
};

/** Suspends the preparation of photos. Resolves to `resumeEncoding()`. */
export const suspendImageEncoding = async page => {
  const handle = await page.evaluateHandle(() => {
    const {promise, resolve} = Promise.withResolvers();
    const {toBlob} = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.toBlob = function (...args) {
      promise.then(() => toBlob.apply(this, args));
    };
    return {resolve};
  });
  return () => handle.evaluate(({resolve}) => resolve());
};

export const scrollFeed = (page, offset) =>
  page.getByTestId('feed-list').evaluate((list, top) => {
    list.scrollTop = top;
  }, offset);
