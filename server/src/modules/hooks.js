import {chatHooks} from './chat/hooks.js';
import {gamesHooks} from './games/hooks.js';

/**
 * Lets a module take part in another module's transaction. Each entry maps hook names to
 * `async (transaction, details)`:
 *
 * - `onMemberJoined({userId})`, also when a member redeems an invite after an identity reset
 * - `onMemberRemoved({userId})`
 * - `onIdentityReset({userId})`
 * - `onTeamMembersChanged({teamId})`, also when the team is deleted
 */
const listSubscribers = () => [chatHooks, gamesHooks];

export const runHooks = async (hookName, transaction, details) => {
  for (const subscriber of listSubscribers()) {
    await subscriber[hookName]?.(transaction, details);
  }
};
