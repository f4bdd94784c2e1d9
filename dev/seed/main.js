import {signInTestLogin} from '../node/testLoginClient';
import TEST_LOGINS from '../testLogins.json';
import {seedActivities} from './activities';
import {seedAdmin} from './admin';
import {seedChat} from './chat';
import {seedEvents} from './events';
import {seedFeed} from './feed';
import {seedGames} from './games';
import {seedHistory} from './history';
import {seedWork} from './work';

/** Each step receives every member's organisation client, keyed by the local part of their email address. */
const SEED_STEPS = [
  seedAdmin,
  seedEvents,
  seedActivities,
  seedGames,
  seedWork,
  seedFeed,
  seedChat,
  seedHistory,
];

const getLoginName = account => account.email.split('@')[0];

const joinDemoOrg = async (account, code) => {
  const {orgList} = await signInTestLogin(account);
  return [
    getLoginName(account),
    await orgList.joinOrg(await orgList.resolveInvite(code)),
  ];
};

const seedDemo = async () => {
  const [ownerAccount, ...memberAccounts] = TEST_LOGINS.filter(account =>
    account.email.endsWith('@northlight.example'),
  );
  const owner = await signInTestLogin(ownerAccount);
  if (owner.orgList.store.getState().orgs.length > 0) {
    return;
  }
  const ownerOrg = await owner.orgList.createOrg({name: 'Northlight Studio'});
  const {code} = await ownerOrg.invites.createInvite();
  const memberEntries = await Promise.all(
    memberAccounts.map(account => joinDemoOrg(account, code)),
  );
  const orgsByLogin = Object.fromEntries([
    [getLoginName(ownerAccount), ownerOrg],
    ...memberEntries,
  ]);
  for (const runStep of SEED_STEPS) {
    await Promise.all(Object.values(orgsByLogin).map(org => org.synchronize()));
    await runStep(orgsByLogin);
  }
  console.log('Seeded the demo organisation.');
};

seedDemo().then(
  () => process.exit(0),
  error => {
    console.error(error);
    process.exit(1);
  },
);
