import {test as baseTest, expect} from '@playwright/test';
import axios from 'axios';
import {createFakeRecoveryKeyBackup} from '../../dev/recoveryKeyBackup.fake';
import {API_URL, GOOGLE_URL} from '../../dev/urls';
import {assembleOrg} from '../../test/support/orgActions';
import {buildAccount, startPhone} from '../../test/support/phone';
import {openOrg, signIn} from './flows';

// The browser logs every refused or offline request; the app's handling of them is what the tests assert.
const EXPECTED_CONSOLE_ERROR = /Failed to load resource|WebSocket connection/;

export const ORG_NAME = 'Harbourside Runners';

export const fakeGoogle = axios.create({baseURL: `${GOOGLE_URL}/control`});

export const buildPreviewUrl = query =>
  `${process.env.PREVIEW_URL}/?${new URLSearchParams({apiUrl: API_URL, googleUrl: GOOGLE_URL, ...query})}`;

export const test = baseTest.extend({
  /** `launchApp(query)` opens the preview on a new device. A console error fails the test. */
  launchApp: async ({browser}, provide) => {
    const contexts = [];
    const errors = [];
    await provide(async (query, hash = '') => {
      const context = await browser.newContext({
        permissions: ['clipboard-read', 'clipboard-write'],
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => errors.push(error.stack));
      page.on(
        'console',
        message =>
          message.type() === 'error' &&
          !EXPECTED_CONSOLE_ERROR.test(message.text()) &&
          errors.push(message.text()),
      );
      await page.goto(buildPreviewUrl(query) + hash);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors).toEqual([]);
  },

  /** `openAs(account, orgName)` resolves to a page on that organisation's feed. */
  openAs: ({launchApp}, provide) =>
    provide(async (account, orgName = ORG_NAME, query = {}) => {
      const page = await launchApp(query);
      await signIn(page, account);
      await openOrg(page, orgName);
      return page;
    }),

  /** `createOrgPhones(...names)` arranges a new organisation through Node clients. The first name owns it. */
  createOrgPhones: async ({}, provide) => {
    const allPhones = [];
    await provide(async (...names) => {
      const adapterOverrides = {
        recoveryKeyBackup: createFakeRecoveryKeyBackup(GOOGLE_URL),
      };
      const phones = await Promise.all(
        names.map(name =>
          startPhone({
            apiUrl: API_URL,
            account: buildAccount(name),
            adapterOverrides,
          }),
        ),
      );
      allPhones.push(...phones);
      await assembleOrg(phones, ORG_NAME);
      return phones;
    });
    await Promise.all(allPhones.map(phone => phone.dispose()));
  },
});

export {expect};
