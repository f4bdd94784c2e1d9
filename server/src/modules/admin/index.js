import {historyJobs} from '../history/retention.js';
import {historyRouter} from '../history/routes.js';
import {accountJobs} from '../me/deletionJob.js';
import {membersRouter} from '../members/routes.js';
import {adminRouter} from './routes.js';

export const adminModule = {
  routers: [adminRouter, historyRouter, membersRouter],
  jobs: [...accountJobs, ...historyJobs],
};
