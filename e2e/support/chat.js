import {getButton, openTab} from './flows';

export const getChatRow = (page, title) =>
  page.getByTestId('conversation-row').filter({hasText: title});

export const getComposer = page =>
  page.getByRole('textbox', {name: 'Message', exact: true});

const getMessageText = (page, text) =>
  page.getByRole('article').filter({hasText: text});

/** The row of the message whose own text, not its quote, contains `text`. */
export const getMessage = (page, text) =>
  page.getByTestId('message').filter({has: getMessageText(page, text)});

export const getTicks = (page, text, status) =>
  getMessage(page, text).getByRole('img', {name: status, exact: true});

export const openChat = async (page, title) => {
  await openTab(page, 'Chats');
  await getChatRow(page, title).click();
};

export const sendText = async (page, text) => {
  await getComposer(page).fill(text);
  await getButton(page, 'Send').click();
};

export const longPressMessage = async (page, text) => {
  await page.getByRole('dialog').waitFor({state: 'detached'});
  await getMessageText(page, text).hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
};

export const chooseSheetAction = (page, name) =>
  getButton(page.getByRole('dialog'), name).click();

export const chooseMessageAction = async (page, text, name) => {
  await longPressMessage(page, text);
  await chooseSheetAction(page, name);
};

export const startReply = async (page, text) => {
  await chooseMessageAction(page, text, 'Reply');
  await getButton(page, 'Cancel reply').waitFor();
};

export const reactToMessage = async (page, text, emoji) => {
  await longPressMessage(page, text);
  await page.getByRole('dialog').getByText(emoji).click();
};

export const chooseMenuAction = async (page, name) => {
  await page.getByRole('dialog').waitFor({state: 'detached'});
  await getButton(page, 'More options').click();
  await chooseSheetAction(page, name);
};

export const openReportQueue = async page => {
  await openTab(page, 'Profile');
  await getButton(page, /^Admin Console/).click();
  await getButton(page, /^Reports/).click();
};

export const openOwnReports = async page => {
  await openTab(page, 'Profile');
  await getButton(page, /^Your reports/).click();
};
