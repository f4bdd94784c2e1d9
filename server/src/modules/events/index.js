import {eventsRouter} from './routes.js';

export const eventsModule = {routers: [eventsRouter]};
