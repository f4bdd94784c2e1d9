import {REQUEST_TIMEOUT_MS, getResponseBody} from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

// An upload times out when it averages less than 20 kB/s.
const MIN_UPLOAD_BYTES_PER_MS = 20;

export const createRecordsApi = httpClient => ({
  /** @returns {Promise<Schemas['RecordPage']>} */
  listRecords: (orgId, params) =>
    httpClient.get(`/orgs/${orgId}/records`, {params}).then(getResponseBody),

  /** @type {(orgId: string, recordId: string, write: Schemas['RecordWrite']) => Promise<Schemas['Record']>} */
  putRecord: (orgId, recordId, write) =>
    httpClient
      .put(`/orgs/${orgId}/records/${recordId}`, write)
      .then(getResponseBody),

  /** @returns {Promise<Schemas['Record']>} */
  deleteRecord: (orgId, recordId, mutationId) =>
    httpClient
      .delete(`/orgs/${orgId}/records/${recordId}`, {params: {mutationId}})
      .then(getResponseBody),

  /** `params` is `{orgId, mediaRef, byteLength}`. */
  uploadMedia: (params, formPart, onUploadProgress) => {
    const form = new FormData();
    form.append('file', formPart);
    return httpClient.postForm('/media', form, {
      params,
      onUploadProgress,
      timeout:
        REQUEST_TIMEOUT_MS +
        Math.ceil(params.byteLength / MIN_UPLOAD_BYTES_PER_MS),
    });
  },
});
