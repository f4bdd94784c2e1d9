import {cleanupJobs} from '../jobs/cleanup.js';
import {coreEvents} from '../realtime/events.js';
import {adminRouter} from './admin/routes.js';
import {appRequirementsRouter} from './appRequirements/routes.js';
import {archiveJob} from './archives/job.js';
import {authRouter} from './auth/routes.js';
import {billingModule} from './billing/index.js';
import {chatModule} from './chat/index.js';
import {eventsModule} from './events/index.js';
import {gamesModule} from './games/index.js';
import {healthRouter} from './health/routes.js';
import {historyJobs} from './history/retention.js';
import {historyRouter} from './history/routes.js';
import {invitesRouter} from './invites/routes.js';
import {keysRouter} from './keys/routes.js';
import {accountJobs} from './me/deletionJob.js';
import {meRouter} from './me/routes.js';
import {mediaRouter} from './media/routes.js';
import {membersRouter} from './members/routes.js';
import {orgsRouter} from './orgs/routes.js';
import {recordsRouter} from './records/routes.js';

const coreModule = {
  routers: [
    authRouter,
    healthRouter,
    appRequirementsRouter,
    invitesRouter,
    keysRouter,
    meRouter,
    mediaRouter,
    orgsRouter,
    recordsRouter,
    adminRouter,
    historyRouter,
    membersRouter,
  ],
  events: coreEvents,
  jobs: [...accountJobs, ...cleanupJobs, ...historyJobs, archiveJob],
};

/**
 * A module has any of:
 *
 * - `routers`
 * - `events`: WebSocket events, whose shape `realtime/events.js` describes
 * - `jobs`: `{name, schedule, run(context)}`, with `schedule` as a UTC cron expression
 * - `createServices(context)`: resolves to per-instance state, which is added to the context
 */
export const MODULES = [
  coreModule,
  billingModule,
  chatModule,
  eventsModule,
  gamesModule,
];

const collectParts = name => MODULES.flatMap(module => module[name] ?? []);

export const ROUTERS = collectParts('routers');
export const EVENTS = collectParts('events');
export const JOBS = collectParts('jobs');
