import {commitPost} from '../../test/support/posts';
import {
  chooseSheetAction,
  getMessage,
  openOwnReports,
  openReportQueue,
} from '../support/chat';
import {test} from '../support/fixtures';
import {DEMO_ORG_NAME, getButton, getDemoAccount} from '../support/flows';
import {captureScreen} from './captureScreen';

test('a reported conversation', async ({openAs}) => {
  const page = await openAs(getDemoAccount('maya'), DEMO_ORG_NAME);
  await openReportQueue(page);
  await getButton(page, /Spam or a scam/).waitFor();
  await captureScreen(page, 'reports/queue');
  await page.getByRole('radio', {name: 'Closed'}).click();
  await page.getByText('No closed reports').waitFor();
  await captureScreen(page, 'reports/queue-empty');
  await page.context().setOffline(true);
  await page.getByRole('radio', {name: 'Open'}).click();
  await captureScreen(page, 'reports/queue-offline');
  await page.context().setOffline(false);
  await getButton(page, /Spam or a scam/).click();
  await getButton(page, 'Start review').waitFor();
  await captureScreen(page, 'reports/detail');
  await getButton(page, /^Read the conversation/).click();
  await getMessage(page, 'Please stop').waitFor();
  await captureScreen(page, 'reports/transcript');
});

test('a reported post', async ({openAs, createOrgPhones}) => {
  const [owner, author] = await createOrgPhones('Maya Okafor', 'Dan Kerr');
  await commitPost(author, 'Double your money in a week, ask me how 💸');
  const page = await openAs(owner.account);
  await getButton(page, 'Post options').click();
  await chooseSheetAction(page, /^Report/);
  await page.getByRole('radio', {name: 'Spam or a scam'}).click();
  await captureScreen(page, 'reports/form');
  await getButton(page, 'Report and share with admins').click();
  await openOwnReports(page);
  await getButton(page, /Spam or a scam/).waitFor();
  await captureScreen(page, 'reports/own');
  await getButton(page, /Spam or a scam/).click();
  await getButton(page, 'Delete for everyone').waitFor();
  await captureScreen(page, 'reports/detail-post');
  await getButton(page, 'Close report').click();
  await page
    .getByLabel('Outcome')
    .fill('I’ve spoken to Dan and it won’t happen again.');
  await captureScreen(page, 'reports/close');
  await getButton(page, 'Close and tell the reporter').click();
  await page.getByText('This report is closed').waitFor();
  await captureScreen(page, 'reports/detail-closed');
});
