import {createAccountApi} from './accountApi';
import {createAdminApi} from './adminApi';
import {createBillingApi} from './billingApi';
import {createChatApi} from './chatApi';
import {createEventsApi} from './eventsApi';
import {createGamesApi} from './gamesApi';
import {createInvitesApi} from './invitesApi';
import {createOrgsApi} from './orgsApi';
import {createRecordsApi} from './recordsApi';
import {createReportsApi} from './reportsApi';

export const createApi = httpClient => ({
  ...createAccountApi(httpClient),
  ...createAdminApi(httpClient),
  ...createBillingApi(httpClient),
  ...createChatApi(httpClient),
  ...createEventsApi(httpClient),
  ...createGamesApi(httpClient),
  ...createInvitesApi(httpClient),
  ...createOrgsApi(httpClient),
  ...createRecordsApi(httpClient),
  ...createReportsApi(httpClient),
});
