import {expect, it} from 'vitest';
import openApiDocument from '../../openapi.json';
import {EVENTS} from '../../src/modules/index.js';
import {EVENT_CASES, ROUTE_CASES} from '../permissions/cases.js';
import {RECORD_CASES} from '../permissions/recordTypes.js';
import {setRole} from '../support/adminRequests.js';
import {buildRecord} from '../support/factories.js';
import {listRecords, putRecord, uploadMedia} from '../support/requests.js';
import {setUpServer} from '../support/testServer.js';
import {checkMutations} from './mutations.js';

const server = setUpServer({environment: {REQUESTS_PER_MINUTE: 1_000_000}});

const ROUTES = Object.entries(openApiDocument.paths).flatMap(
  ([pathPattern, operations]) =>
    Object.entries(operations).map(([method, operation]) => [
      method.toUpperCase(),
      pathPattern,
      operation,
    ]),
);

/** `users` are the owner and an admin, so that few requests stop at a permission check. */
const createFixture = async arrange => {
  const fixture = {server, ...(await server.createOrgFixture())};
  const {org, owner, member} = fixture;
  const values = await arrange?.(fixture);
  await setRole(owner, org, member, 'admin');
  return {
    ...fixture,
    ...values,
    orgId: org.id,
    actor: member,
    users: [member, owner],
  };
};

/** Resolves to the JSON body of the case's request, without sending it. */
const buildValidBody = async ({buildBody, sendRequest}, method, fixture) => {
  const {actor} = fixture;
  let body = await buildBody?.(fixture);
  const captureRequest = (requestMethod, path, requestBody) => {
    if (requestMethod !== method) {
      return actor.sendRequest(requestMethod, path, requestBody);
    }
    body = requestBody;
  };
  await sendRequest?.({
    ...fixture,
    actor: {...actor, sendRequest: captureRequest},
  });
  return body;
};

/** Has a field for every declared parameter and body property, undefined where the valid request omits it. */
const buildValidInput = async (routeCase, method, operation, fixture) => {
  const selectValues = (names, values) =>
    Object.fromEntries(names.map(name => [name, values?.[name]]));
  const listParameterNames = location =>
    (operation.parameters ?? [])
      .filter(parameter => parameter.in === location)
      .map(parameter => parameter.name);
  const schema = operation.requestBody?.content['application/json']?.schema;
  const {properties = {}} =
    openApiDocument.components.schemas[schema?.$ref?.split('/').at(-1)] ??
    schema ??
    {};
  return {
    params: selectValues(listParameterNames('path'), fixture),
    query: selectValues(listParameterNames('query'), routeCase.query),
    ...(schema && {
      body: {
        ...selectValues(Object.keys(properties)),
        ...(await buildValidBody(routeCase, method, fixture)),
      },
    }),
  };
};

const formatParameter = value =>
  typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);

const formatQuery = query =>
  Object.fromEntries(
    Object.entries({...query})
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, formatParameter(value)]),
  );

const buildPath = (pathPattern, {params, query}) => {
  const path = pathPattern.replace(/\{(\w+)\}/g, (match, name) =>
    encodeURIComponent(formatParameter(params?.[name])),
  );
  return `${path}?${new URLSearchParams(formatQuery(query))}`;
};

it.each(ROUTES)(
  'answers near-valid input to %s %s without a 5xx',
  async (method, pathPattern, operation) => {
    const routeCase = ROUTE_CASES[`${method} ${pathPattern}`] ?? {};
    const fixture = await createFixture(routeCase.arrange);

    await checkMutations(
      await buildValidInput(routeCase, method, operation, fixture),
      fixture,
      async (input, user) => {
        const path = buildPath(pathPattern, input);
        const {status} = await user.sendRequest(method, path, input.body);
        expect(status).toBeLessThan(500);
      },
    );
  },
);

it.each(Object.entries(RECORD_CASES))(
  'answers near-valid routing fields of a %s without a 5xx',
  async (type, {arrangeFields}) => {
    const fixture = await createFixture();
    const {org, owner} = fixture;
    const fields = await arrangeFields?.({...fixture, author: owner});

    await checkMutations(
      {authorId: owner.id, effectiveAt: null, ...fields},
      fixture,
      async input => {
        const validRecord = buildRecord(org, owner, {type, ...fields});
        const {status} = await putRecord(owner, {...validRecord, ...input});
        expect(status).toBeLessThan(500);
      },
    );
  },
);

it.each(EVENTS.map(event => event.type))(
  'answers a near-valid %s event without a 5xx',
  async type => {
    const {arrange, buildPayload} = EVENT_CASES[type] ?? {};
    const fixture = await createFixture(arrange);
    const socketsByUser = new Map();
    for (const user of fixture.users) {
      socketsByUser.set(user, await user.connectSocket());
    }

    await checkMutations(
      {payload: buildPayload?.(fixture) ?? {}},
      fixture,
      async ({payload}, user) => {
        const answer = await socketsByUser.get(user).sendFrame(type, payload);
        const status = answer.type === 'error' ? answer.payload.status : 200;
        expect(status).toBeLessThan(500);
      },
    );
  },
);

it.each([
  [
    'a page of records',
    {type: 'post', limit: 10, before: 10, from: undefined, to: undefined},
    listRecords,
  ],
  [
    'an upload',
    {byteLength: 1},
    (user, org, query) => uploadMedia(user, org, 'x', query),
  ],
])(
  'answers a near-valid query for %s without a 5xx',
  async (label, validQuery, sendRequest) => {
    const fixture = await createFixture();

    await checkMutations(validQuery, fixture, async (query, user) => {
      const {status} = await sendRequest(user, fixture.org, formatQuery(query));
      expect(status).toBeLessThan(500);
    });
  },
);
