import {cleanupJobs} from '../jobs/cleanup.js';
import {coreEvents} from '../realtime/events.js';
import {authRouter} from './auth/routes.js';
import {healthRouter} from './health/routes.js';
import {invitesRouter} from './invites/routes.js';
import {keysRouter} from './keys/routes.js';
import {meRouter} from './me/routes.js';
import {mediaRouter} from './media/routes.js';
import {orgsRouter} from './orgs/routes.js';
import {recordsRouter} from './records/routes.js';

export const ROUTERS = [
  authRouter,
  healthRouter,
  invitesRouter,
  keysRouter,
  meRouter,
  mediaRouter,
  orgsRouter,
  recordsRouter,
];

/** WebSocket events; `realtime/events.js` describes the shape. */
export const EVENTS = [...coreEvents];

/** Scheduled jobs: `{name, schedule, run(context)}`, with `schedule` as a UTC cron expression. */
export const JOBS = [...cleanupJobs];
