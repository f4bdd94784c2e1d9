import {signInTestLogin} from '../node/testLoginClient';
import TEST_LOGINS from '../testLogins.json';
import {simulatePlayer} from './simulatePlayer';

// These logins stay free for the person who is trying the game.
const RESERVED_EMAIL_PATTERN = /^(maya|tom|priya)@/;

const startPlayer = async account => {
  const {orgList} = await signInTestLogin(account);
  const [{id}] = orgList.store.getState().orgs;
  await orgList.openOrg(id);
  simulatePlayer(orgList.store.getState().activeOrg);
};

const accounts = TEST_LOGINS.filter(
  ({email}) =>
    email.endsWith('@northlight.example') &&
    !RESERVED_EMAIL_PATTERN.test(email),
);

Promise.all(accounts.map(startPlayer)).then(
  () =>
    console.log(
      `${accounts.length} demo members will join each game. Host one as Maya, Tom or Priya. Ctrl+C stops them.`,
    ),
  error => {
    console.error(
      `Sign-in failed (${error.message}). Start the server first with: npm run dev`,
    );
    process.exit(1);
  },
);
// Exiting explicitly runs the handler that removes the simulated phones' files.
process.on('SIGINT', () => process.exit());
