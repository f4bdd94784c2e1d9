import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {expect, it, onTestFinished} from 'vitest';
import {startBackend} from '../../server/dev/backend';
import {createTemporaryDatabase, dropDatabase} from '../../server/dev/database';
import {
  advanceClock,
  finishIntro,
  getPlayerInPhase,
  setUpFixedClock,
} from '../support/gameFixture';
import {
  answerQuestion,
  commitActivity,
  getHostSession,
  joinRunningGame,
} from '../support/games';
import {assembleOrg} from '../support/orgActions';
import {startPhone} from '../support/phone';

setUpFixedClock();

const startRestartableBackend = async () => {
  const options = {
    databaseUrl: await createTemporaryDatabase(),
    dataDirectory: await mkdtemp(path.join(tmpdir(), 'ourfold-backend-')),
  };
  let backend = await startBackend(options);
  const {apiUrl} = backend;
  onTestFinished(async () => {
    await backend.stopBackend();
    await dropDatabase(options.databaseUrl);
    await rm(options.dataDirectory, {recursive: true});
  });
  const restartBackend = async () => {
    await backend.stopBackend();
    backend = await startBackend({
      ...options,
      apiPort: Number(new URL(apiUrl).port),
    });
  };
  return {apiUrl, restartBackend};
};

it('scores an answer at its original time when the server restarts before the host receives it', async () => {
  const {apiUrl, restartBackend} = await startRestartableBackend();
  const phones = await Promise.all([
    startPhone({apiUrl}),
    startPhone({apiUrl}),
  ]);
  phones.forEach(phone => onTestFinished(phone.dispose));
  const [host, player] = phones;
  await assembleOrg(phones);
  await host.org.games.hostGame((await commitActivity(host)).id);
  await joinRunningGame(player);
  getHostSession(host).startGame();
  await finishIntro(player);
  host.setOnline(false);
  advanceClock(5000);
  await answerQuestion(player, 'Canberra');

  await restartBackend();
  advanceClock(60_000);
  host.setOnline(true);

  expect(await getPlayerInPhase(player, 'reveal')).toMatchObject({points: 175});
});
