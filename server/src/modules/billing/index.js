import {billingJobs} from './jobs.js';
import {billingRouter} from './routes.js';

export const billingModule = {routers: [billingRouter], jobs: billingJobs};
