import {v5 as createUuidV5} from 'uuid';

// Conversation ids are version 5 UUIDs and report ids are version 4, so the two kinds of key scope cannot collide.

/**
 * Keyed by the server's secret: both members get the same id before the conversation exists, which lets a
 * phone queue a first message offline, and nobody else can compute it.
 */
export const deriveDirectConversationId = (secrets, orgId, userIds) =>
  createUuidV5(
    secrets.computeHmac(`direct_conversation:${[...userIds].sort()}`),
    orgId,
  );

export const deriveTeamConversationId = (orgId, teamId) =>
  createUuidV5(`team_conversation:${teamId}`, orgId);
