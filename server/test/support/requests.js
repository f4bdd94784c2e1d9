import {randomUUID} from 'node:crypto';
import {buildRecord} from './factories.js';
import {assertSuccess} from './testServer.js';

export const putRecord = (user, {orgId, id, ...write}) =>
  user.sendRequest('PUT', `/orgs/${orgId}/records/${id}`, write);

export const deleteRecord = (user, {orgId, id}, mutationId = randomUUID()) =>
  user.sendRequest(
    'DELETE',
    `/orgs/${orgId}/records/${id}?mutationId=${mutationId}`,
  );

export const listRecords = (user, org, query) =>
  user.sendRequest(
    'GET',
    `/orgs/${org.id}/records?${new URLSearchParams(query)}`,
  );

/** Commits `buildRecord(org, author, overrides)` and returns that write. */
export const createRecord = async (org, author, overrides) => {
  const record = buildRecord(org, author, overrides);
  assertSuccess(await putRecord(author, record));
  return record;
};

export const uploadMedia = (user, org, content, overrides) => {
  const form = new FormData();
  form.append('file', new Blob([content]));
  const query = new URLSearchParams({
    orgId: org.id,
    mediaRef: randomUUID(),
    byteLength: content.length,
    ...overrides,
  });
  return user.sendRequest('POST', `/media?${query}`, form);
};

export const getSnapshot = async (user, org) =>
  assertSuccess(await user.sendRequest('GET', `/orgs/${org.id}`));

export const getUser = user => user.sendRequest('GET', '/me');

export const checkStorage = (user, org) =>
  user.sendRequest('POST', `/orgs/${org.id}/storage-check`);

export const listSortedStatuses = responses =>
  responses.map(response => response.status).sort();

export const createRecords = (count, ...args) =>
  Promise.all(Array.from({length: count}, () => createRecord(...args)));
