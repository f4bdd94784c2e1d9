import {getResponseBody} from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const createGamesApi = httpClient => ({
  /** @returns {Promise<Schemas['GameList']>} */
  listRunningGames: orgId =>
    httpClient.get(`/orgs/${orgId}/games`).then(getResponseBody),

  /** @returns {Promise<Schemas['Game']>} */
  createGame: (orgId, activityId) =>
    httpClient.post(`/orgs/${orgId}/games`, {activityId}).then(getResponseBody),

  cancelGame: gameId => httpClient.delete(`/games/${gameId}`),
});
