/* global IDBDatabase, window */
import {ORG_NAME, buildPreviewUrl, fakeGoogle} from './fixtures';
import {getButton, signIn} from './flows';

/** Replaces `fields` in the JSON body of every response from `url`. */
export const overrideResponse = (page, url, fields) =>
  page.route(url, async route => {
    try {
      const response = await route.fetch();
      const json = {...(await response.json()), ...fields};
      await route.fulfill({response, json});
    } catch (error) {
      if (!/closed|disposed|Test ended/.test(error.message)) {
        throw error;
      }
    }
  });

export const openUpdateScreen = async page => {
  await overrideResponse(page, '**/app-requirements', {
    minimumVersion: '99.0.0',
  });
  await page.reload();
  await getButton(page, 'Update Ourfold').waitFor();
};

/** Moves the folder of `ownerPhone`'s organisation to the bin. `page` must show that organisation. */
export const openStorageUnavailableScreen = async (page, ownerPhone) => {
  const {driveFolderId} = ownerPhone.org.snapshot.getSnapshot();
  await fakeGoogle.patch(`/folders/${driveFolderId}`, {trashed: true});
  await ownerPhone.org.snapshot.checkStorage();
  await page.getByText('Disconnected').waitFor();
};

/** Opens `phone`'s organisation with an invalid snapshot. Pass the `page` fixture, because `launchApp` fails on the logged error. */
export const openCrashScreen = async (page, phone) => {
  await overrideResponse(page, `**/orgs/${phone.org.orgId}`, {name: null});
  await page.goto(buildPreviewUrl());
  await signIn(page, phone.account);
  await page.getByRole('button', {name: ORG_NAME}).click();
  await getButton(page, 'Restart Ourfold').waitFor();
};

/** Launches with unreadable storage, and resolves to the function that unlocks it. Pass the `page` fixture, as above. */
export const openStartFailedScreen = async page => {
  await page.addInitScript(() => {
    const {transaction} = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = () => {
      throw new Error('The storage is locked');
    };
    window.unlockStorage = () => {
      IDBDatabase.prototype.transaction = transaction;
    };
  });
  await page.goto(buildPreviewUrl());
  await page.getByText('Ourfold couldn’t start').waitFor();
  return () => page.evaluate(() => window.unlockStorage());
};
