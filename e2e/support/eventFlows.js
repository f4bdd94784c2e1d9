import {expect} from '@playwright/test';
import {chooseFiles, getButton, openTab} from './flows';

/** The card or row of an event. The RSVP button and notifications also name its title. */
export const getEventButton = (page, title) =>
  page.getByRole('button').filter({has: page.getByText(title, {exact: true})});

/** Polls the data of the records of `type` on a Node phone. */
export const expectRecordData = (phone, type) =>
  expect.poll(() =>
    phone.org.records.listRecords(type).map(record => record.data),
  );

export const openEvent = async (page, title) => {
  await openTab(page, 'Events');
  await getEventButton(page, title).click();
};

export const selectMenuAction = async (page, label) => {
  await getButton(page, 'More options').click();
  await getButton(page.getByRole('dialog'), label).click();
};

export const addGalleryFiles = async (page, buttonName, fileNames) => {
  await getButton(page, buttonName).click();
  await chooseFiles(page, 'Choose from library', fileNames);
};

/** Holds an activity's handle until its row lifts, then moves it by `distance`. The caller releases the mouse. */
export const dragActivity = async (page, title, distance) => {
  const handle = getButton(page, `Move ${title}`);
  await handle.hover();
  const {x, y, width, height} = await handle.boundingBox();
  await page.mouse.down();
  await expect(
    page.getByRole('listitem').filter({hasText: title}),
  ).not.toHaveCSS('box-shadow', 'none');
  await page.mouse.move(x + width / 2, y + height / 2 + distance, {
    steps: Math.abs(distance),
  });
};
