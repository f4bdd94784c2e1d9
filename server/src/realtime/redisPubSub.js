import {randomUUID} from 'node:crypto';
import {createClient} from 'redis';
import {createLocalPubSub} from './pubSub.js';

const REDIS_CHANNEL = 'ourfold';
const MAX_QUEUED_COMMANDS = 10_000;

/**
 * The `PubSub` interface across instances. A message reaches this instance's listeners at once, and the others'
 * through Redis. After an outage, in which messages may have been lost, it publishes `interrupted`.
 */
export const createRedisPubSub = async (url, logger) => {
  const instanceId = randomUUID();
  const local = createLocalPubSub();
  const publisher = createClient({
    url,
    commandsQueueMaxLength: MAX_QUEUED_COMMANDS,
  });
  const subscriber = publisher.duplicate();
  const clients = [publisher, subscriber];
  const logError = error => logger.warn({err: error}, 'Redis error');

  const publishMessage = (channel, message) => {
    local.publish(channel, message);
    publisher
      .publish(REDIS_CHANNEL, JSON.stringify({instanceId, channel, message}))
      .catch(logError);
  };

  await Promise.all(
    clients.map(client => client.on('error', logError).connect()),
  );
  await subscriber.subscribe(REDIS_CHANNEL, text => {
    const packet = JSON.parse(text);
    if (packet.instanceId !== instanceId) {
      local.publish(packet.channel, packet.message);
    }
  });
  subscriber.on('ready', () => local.publish('interrupted'));
  publisher.on('ready', () => publishMessage('interrupted'));

  return {
    redisClient: publisher,
    publish: publishMessage,
    subscribe: local.subscribe,
    close: async () => {
      clients.forEach(client => client.destroy());
      await local.close();
    },
  };
};
