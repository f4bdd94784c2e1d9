import {getResponseBody} from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const createReportsApi = httpClient => ({
  /** @type {(orgId: string, request: Schemas['ReportCreation']) => Promise<Schemas['Report']>} */
  createReport: (orgId, request) =>
    httpClient.post(`/orgs/${orgId}/reports`, request).then(getResponseBody),

  /** @returns {Promise<Schemas['ReportPage']>} */
  listReports: (orgId, params) =>
    httpClient.get(`/orgs/${orgId}/reports`, {params}).then(getResponseBody),

  /** @returns {Promise<Schemas['ReportSummary']>} */
  getReportSummary: orgId =>
    httpClient.get(`/orgs/${orgId}/report-summary`).then(getResponseBody),

  setReportStatus: (orgId, reportId, status) =>
    httpClient.patch(`/orgs/${orgId}/reports/${reportId}`, {status}),

  addReportGrants: (orgId, reportId, grants) =>
    httpClient.post(`/orgs/${orgId}/reports/${reportId}/grants`, {grants}),

  /** @returns {Promise<Schemas['TranscriptPage']>} */
  getTranscript: (orgId, reportId, params) =>
    httpClient
      .get(`/orgs/${orgId}/reports/${reportId}/transcript`, {params})
      .then(getResponseBody),
});
