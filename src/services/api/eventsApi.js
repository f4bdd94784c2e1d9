import {getResponseBody} from './httpClient';

export const createEventsApi = httpClient => ({
  /** @returns {Promise<import('./schema').components['schemas']['GallerySummary']>} */
  getGallerySummary: (orgId, eventId) =>
    httpClient
      .get(`/orgs/${orgId}/events/${eventId}/gallery-summary`)
      .then(getResponseBody),
});
