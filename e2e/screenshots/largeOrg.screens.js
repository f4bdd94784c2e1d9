import {randomUUID} from 'node:crypto';
import {commitActivity, joinRunningGame} from '../../test/support/games';
import {commitPoll} from '../../test/support/posts';
import {commitTeam} from '../../test/support/work';
import {openAdminConsole, pressRow} from '../support/adminFlows';
import {openEvent} from '../support/eventFlows';
import {goBack} from '../support/feedFlows';
import {ORG_NAME, test as baseTest} from '../support/fixtures';
import {getButton, openOrg, openTab, signIn} from '../support/flows';
import {getChoice, hostActivity} from '../support/gameFlows';
import {openProfileRow} from '../support/profileFlows';
import {captureScreen} from './captureScreen';

const FIRST_NAMES =
  'Aarav Abena Ádám Bea Chidi Dmitri Éilis Fen Gus 美咲 ليلى Noor Oona Pablo Quinn Ravi Suki Teo Uma Vik Wren Yusuf Zoë'.split(
    ' ',
  );
const LAST_NAMES =
  'Abara Berg Costa Doyle Eze Featherstonehaugh-Cholmondeley García Haddad Ito Jones Kaur Lund Mensah Novak O’Neill Park Rossi Silva Tan Usman Vega Wójcik'.split(
    ' ',
  );
const TEAM_NAMES = [
  'Beginners',
  'Coaches 📣',
  'Fell runners',
  'Juniors',
  'Marathon',
  'Saturday morning beginners and returners',
  'Track',
  'فريق الفجر',
];

/** With the two real members, these make 500. They exist only in the responses that the page receives. */
const SYNTHETIC_USER_IDS = Array.from({length: 498}, () => randomUUID());

const addSyntheticMembers = teams => async route => {
  const response = await route.fetch();
  const snapshot = await response.json();
  const syntheticMembers = SYNTHETIC_USER_IDS.map((userId, index) => ({
    ...snapshot.members[0],
    userId,
    role: 'member',
    displayName: `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`,
    email: `runner${index}@harbourside.example`,
    teamIds: [teams[index % teams.length].id],
  }));
  await route.fulfill({
    response,
    json: {
      ...snapshot,
      memberCount: snapshot.memberCount + syntheticMembers.length,
      members: [...snapshot.members, ...syntheticMembers],
    },
  });
};

/** Follows the frame that announces a real player with one for each synthetic member. */
const addSyntheticPlayers = socket =>
  socket.connectToServer().onMessage(message => {
    socket.send(message);
    const {type, payload} = JSON.parse(message);
    if (type !== 'game.player') {
      return;
    }
    SYNTHETIC_USER_IDS.forEach((userId, index) => {
      const playerIndex = payload.player.playerIndex + 1 + index;
      const player = {...payload.player, userId, playerIndex};
      socket.send(JSON.stringify({type, payload: {...payload, player}}));
    });
  });

const test = baseTest.extend({
  scene: async ({launchApp, createOrgPhones}, provide) => {
    const [owner, member] = await createOrgPhones(
      'Maya Okafor',
      'Tom Whitlock',
    );
    const teams = await Promise.all(
      TEAM_NAMES.map(name => commitTeam(owner, [owner], name)),
    );
    const page = await launchApp();
    await page.route(`**/orgs/${owner.org.orgId}`, addSyntheticMembers(teams));
    await page.routeWebSocket(/./, addSyntheticPlayers);
    await page.reload();
    await signIn(page, owner.account);
    await openOrg(page, ORG_NAME);
    await provide({page, owner, member});
    await page.unrouteAll({behavior: 'ignoreErrors'});
  },
});

test.use({contextOptions: {reducedMotion: 'reduce'}});

test('an announcement and mentions for 500 members', async ({
  scene: {page, owner},
}) => {
  const poll = await commitPoll(owner, 'Which route?', ['Harbour', 'Hills']);
  await owner.org.feed.castVote(poll.id, 0);
  await owner.org.feed.pinPost(poll.id);
  await getButton(page, '0 of 499 got it').waitFor();
  await captureScreen(page, 'large-org/feed');
  await getButton(page, '0 of 499 got it').click();
  await captureScreen(page, 'large-org/acknowledgements');
  await goBack(page);
  await getButton(page, 'Write a post').click();
  await page.getByLabel('Post text').pressSequentially('Well done @fea');
  await captureScreen(page, 'large-org/mentions');
});

test('lists of 500 members and 8 teams', async ({scene: {page}}) => {
  await openTab(page, 'Chats');
  await captureScreen(page, 'large-org/chats');
  await getButton(page, 'New chat').click();
  await captureScreen(page, 'large-org/new-chat');
  await goBack(page);
  await openTab(page, 'Work');
  await getButton(page, /^Who’s in/).click();
  await captureScreen(page, 'large-org/team-attendance');
  await goBack(page);
  await openTab(page, 'Profile');
  await captureScreen(page, 'large-org/profile');
  await openProfileRow(page, 'Member directory');
  await captureScreen(page, 'large-org/directory');
  await goBack(page);
  await openAdminConsole(page);
  await pressRow(page, 'Teams');
  await captureScreen(page, 'large-org/teams');
  await pressRow(page, 'Beginners');
  await getButton(page, 'Choose members').click();
  await captureScreen(page, 'large-org/team-members');
});

test('a game of 500 players in 8 teams', async ({
  scene: {page, owner, member},
}) => {
  test.slow();
  await commitActivity(owner);
  await openEvent(page, 'Quiz night');
  await hostActivity(page);
  for (let teamCount = 2; teamCount < 8; teamCount++) {
    await getButton(page, 'Add a team').click();
  }
  await joinRunningGame(member);
  await page.getByText('500 players').waitFor();
  await captureScreen(page, 'large-org/lobby');
  await getButton(page, 'Start game').click();
  await getChoice(page, 'Canberra').click();
  await getButton(page, 'Skip ahead').click();
  await getButton(page, /^Show the answer now/).click();
  await getButton(page, 'Show the podium').waitFor();
  await captureScreen(page, 'large-org/reveal');
  await getButton(page, 'Show the podium').click();
  await getButton(page, 'Play again').waitFor();
  await captureScreen(page, 'large-org/podium');
});
