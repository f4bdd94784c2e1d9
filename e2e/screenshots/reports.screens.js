import {
  commitDirectMessage,
  commitReport,
  waitForOutbox,
} from '../../test/support/chat';
import {commitPost} from '../../test/support/posts';
import {
  chooseSheetAction,
  getMessage,
  openOwnReports,
  openReportQueue,
} from '../support/chat';
import {test} from '../support/fixtures';
import {
  DEMO_ORG_NAME,
  confirmDialog,
  getButton,
  getDemoAccount,
} from '../support/flows';
import {captureLoadStates} from './captureLoadStates';
import {captureScreen} from './captureScreen';

test('a reported conversation', async ({openAs}) => {
  const page = await openAs(getDemoAccount('maya'), DEMO_ORG_NAME);
  await openReportQueue(page);
  await getButton(page, /Spam or a scam/).waitFor();
  await captureScreen(page, 'reports/queue');
  await captureLoadStates(page, 'reports/queue', /reports\?/, () =>
    page.getByRole('radio', {name: 'Closed'}).click(),
  );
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
  await page.context().setOffline(true);
  await getButton(page, 'Report and share with admins').click();
  await page.getByText('Your report wasn’t sent').waitFor();
  await captureScreen(page, 'reports/form-failed');
  await page.context().setOffline(false);
  await getButton(page, 'Report and share with admins').click();
  await openOwnReports(page);
  await getButton(page, /Spam or a scam/).waitFor();
  await captureScreen(page, 'reports/own');
  await getButton(page, /Spam or a scam/).click();
  await getButton(page, 'Delete for everyone').waitFor();
  await captureScreen(page, 'reports/detail-post');
  await getButton(page, 'Delete for everyone').click();
  await captureScreen(page, 'reports/delete-dialog');
  await confirmDialog(page, 'Delete');
  await captureScreen(page, 'reports/detail-post-deleted');
  await getButton(page, 'Close report').click();
  await page
    .getByLabel('Outcome')
    .fill('I’ve spoken to Dan and it won’t happen again.');
  await captureScreen(page, 'reports/close');
  await getButton(page, 'Close and tell the reporter').click();
  await page.getByText('This report is closed').waitFor();
  await captureScreen(page, 'reports/detail-closed');
});

test('a report under review', async ({openAs, createOrgPhones}) => {
  const [owner, reporter, reported] = await createOrgPhones(
    'Maya Okafor',
    'Tom Whitlock',
    'Maximiliana Featherstonehaugh-Okonkwo',
  );
  const editedMessage = await commitDirectMessage(
    reported,
    reporter,
    'You’re useless 🤡',
  );
  await commitDirectMessage(reporter, reported, 'من فضلك توقفي عن مراسلتي');
  const deletedMessage = await commitDirectMessage(
    reported,
    reporter,
    'Make me',
  );
  const reporterPage = await openAs(reporter.account);
  await openOwnReports(reporterPage);
  await reporterPage.getByText('You haven’t reported anything').waitFor();
  await captureScreen(reporterPage, 'reports/own-empty');
  const report = await commitReport(reporter, reported);
  await reported.org.chat.editMessage(editedMessage, 'Well done');
  await reported.org.chat.deleteMessage(deletedMessage.id);
  await waitForOutbox(reported);
  await owner.org.reports.startReview(report.id);
  await getButton(reporterPage, /Reviewing.*Bullying/).click();
  await reporterPage.getByText('An admin is looking into it').waitFor();
  await captureScreen(reporterPage, 'reports/detail-reporter');
  const page = await openAs(owner.account);
  await openReportQueue(page);
  await page.getByRole('radio', {name: 'Reviewing'}).click();
  await getButton(page, /Bullying/).click();
  await captureLoadStates(page, 'reports/transcript', /\/transcript/, () =>
    getButton(page, /^Read the conversation/).click(),
  );
  await getMessage(page, 'Deleted after the report').waitFor();
  await captureScreen(page, 'reports/transcript-changed');
  await owner.org.reports.closeReport(report.id, 'We spoke to her');
  await page.getByText('This conversation is private again').waitFor();
  await captureScreen(page, 'reports/transcript-closed');
});

test('a report whose reviewer is demoted', async ({
  openAs,
  createOrgPhones,
}) => {
  const [owner, admin, reported] = await createOrgPhones(
    'Maya Okafor',
    'Tom Whitlock',
    'Dan Kerr',
  );
  await owner.org.admin.setRole(admin.userId, 'admin');
  await commitDirectMessage(reported, owner, 'Make me');
  await commitReport(owner, reported);
  const page = await openAs(admin.account);
  await openReportQueue(page);
  await getButton(page, /Bullying/).click();
  await getButton(page, 'Start review').waitFor();
  await owner.org.admin.setRole(admin.userId, 'member');
  await page.getByText('This report isn’t available').waitFor();
  await captureScreen(page, 'reports/detail-missing');
});
