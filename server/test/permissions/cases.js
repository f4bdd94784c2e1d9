import {ACCOUNT_ROUTE_CASES} from './accountRoutes.js';
import {ANY_USER} from './actors.js';
import {CHAT_EVENT_CASES, CHAT_ROUTE_CASES} from './chatRoutes.js';
import {GAME_EVENT_CASES, GAME_ROUTE_CASES} from './gameRoutes.js';
import {ORG_ROUTE_CASES} from './orgRoutes.js';

/**
 * `METHOD path`, with the path as in openapi.json, to `{expected, arrange?, query?, buildBody?, sendRequest?}`.
 * Path parameters other than `orgId` come from the result of `arrange`.
 */
export const ROUTE_CASES = {
  ...ACCOUNT_ROUTE_CASES,
  ...ORG_ROUTE_CASES,
  ...CHAT_ROUTE_CASES,
  ...GAME_ROUTE_CASES,
};

/** The type of a WebSocket event that clients send, to `{expected, arrange?, buildPayload}`. */
export const EVENT_CASES = {
  ping: {expected: ANY_USER, buildPayload: () => ({})},
  ...CHAT_EVENT_CASES,
  ...GAME_EVENT_CASES,
};
