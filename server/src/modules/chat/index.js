import {reportsRouter} from '../reports/routes.js';
import {chatEvents} from './events.js';
import {deleteOrphanedConversations} from './retention.js';
import {chatRouter} from './routes.js';

export const chatModule = {
  routers: [chatRouter, reportsRouter],
  events: chatEvents,
  jobs: [
    {
      name: 'delete_orphaned_conversations',
      schedule: '40 3 * * *',
      run: deleteOrphanedConversations,
    },
  ],
};
