import {getButton} from './flows';

export const getPost = (page, text) =>
  page.getByRole('article').filter({hasText: text});

export const getSheet = page => page.getByRole('dialog');

export const goBack = page => getButton(page, 'Back').last().click();

export const closeScreen = page => getButton(page, 'Close').last().click();

/** Chooses `actionName` from the menu of the post that holds `text`. */
export const choosePostAction = async (page, text, actionName) => {
  await getButton(getPost(page, text), 'Post options').click();
  await getButton(getSheet(page), actionName).click();
};

export const scrollFeed = (page, offset) =>
  page.getByTestId('feed-list').evaluate((list, top) => {
    list.scrollTop = top;
  }, offset);
