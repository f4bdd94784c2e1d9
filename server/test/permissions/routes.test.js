import {readFileSync} from 'node:fs';
import {expect, it} from 'vitest';
import {EVENTS} from '../../src/modules/index.js';
import {setUpServer} from '../support/testServer.js';
import {ALLOWED, attemptAsEachActor} from './actors.js';
import {EVENT_CASES, ROUTE_CASES} from './cases.js';

const server = setUpServer();

const sendJsonRequest = async (route, {query, buildBody}, fixture) => {
  const [method, pathPattern] = route.split(' ');
  const params = {orgId: fixture.org.id, ...fixture};
  const path = pathPattern.replace(/\{(\w+)\}/g, (_, name) => params[name]);
  return fixture.actor.sendRequest(
    method,
    `${path}?${new URLSearchParams(query)}`,
    await buildBody?.(fixture),
  );
};

it('has a case for every route', () => {
  const {paths} = JSON.parse(
    readFileSync(new URL('../../openapi.json', import.meta.url)),
  );
  const routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(method => `${method.toUpperCase()} ${path}`),
  );

  expect(Object.keys(ROUTE_CASES).sort()).toEqual(routes.sort());
});

it('has a case for every event that a client can send', () => {
  const types = EVENTS.filter(event => event.handle).map(event => event.type);

  expect(Object.keys(EVENT_CASES).sort()).toEqual(types.sort());
});

it.each(Object.entries(ROUTE_CASES))(
  'authorizes %s',
  async (route, routeCase) => {
    const {arrange, sendRequest, expected} = routeCase;
    const makeAttempt = async fixture => {
      const {status, body} = await (sendRequest?.(fixture) ??
        sendJsonRequest(route, routeCase, fixture));
      return status < 400 ? ALLOWED : body.code;
    };

    expect(await attemptAsEachActor(server, {arrange, makeAttempt})).toEqual(
      expected,
    );
  },
);

it.each(Object.entries(EVENT_CASES))(
  'authorizes the event %s',
  async (type, {arrange, buildPayload, expected}) => {
    const makeAttempt = async fixture => {
      const {sendFrame} = await fixture.actor.connectSocket();
      const answer = await sendFrame(type, buildPayload(fixture));
      return answer.type === 'ack' ? ALLOWED : answer.payload.code;
    };

    expect(await attemptAsEachActor(server, {arrange, makeAttempt})).toEqual(
      expected,
    );
  },
);
