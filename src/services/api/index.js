import {createAccountApi} from './accountApi';
import {createInvitesApi} from './invitesApi';
import {createOrgsApi} from './orgsApi';
import {createRecordsApi} from './recordsApi';

export const createApi = httpClient => ({
  ...createAccountApi(httpClient),
  ...createInvitesApi(httpClient),
  ...createOrgsApi(httpClient),
  ...createRecordsApi(httpClient),
});
