import {getConnInfo} from '@hono/node-server/conninfo';
import {
  RateLimiterMemory,
  RateLimiterRedis,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import {ApiError} from '../errors.js';

/** Counts across instances when there is a Redis client, and in this instance while Redis is unreachable. */
const createSharedLimiter = (options, redisClient) =>
  redisClient
    ? new RateLimiterRedis({
        ...options,
        storeClient: redisClient,
        useRedisPackage: true,
        rejectIfRedisNotReady: true,
        insuranceLimiter: new RateLimiterMemory(options),
      })
    : new RateLimiterMemory(options);

/** Returns `consumeRateLimit(name, key)`, which throws 429 once `key` exceeds `points` in `duration` seconds. */
export const createRateLimiter = ({config, pubSub}) => {
  const limiters = {
    request: new RateLimiterMemory({
      points: config.REQUESTS_PER_MINUTE,
      duration: 60,
    }),
    anonymousRequest: new RateLimiterMemory({
      points: config.ANONYMOUS_REQUESTS_PER_MINUTE,
      duration: 60,
    }),
    receiptVerification: createSharedLimiter(
      {keyPrefix: 'ourfold:receipt', points: 30, duration: 15 * 60},
      pubSub.redisClient,
    ),
    inviteAttempt: createSharedLimiter(
      {keyPrefix: 'ourfold:invite', points: 20, duration: 15 * 60},
      pubSub.redisClient,
    ),
  };

  return async (name, key) => {
    const limiter = limiters[name];
    try {
      await limiter.consume(key);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw rejection;
      }
      throw new ApiError(
        429,
        'rate_limited',
        `${name} is limited to ${limiter.points} per ${limiter.duration} s`,
        {
          retryAfterSec: Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)),
        },
      );
    }
  };
};

/** Each trusted proxy appends one address to X-Forwarded-For. Earlier entries come from the client. */
const getClientAddress = (c, trustedProxyCount) => {
  const addresses = [
    ...(c.req.header('x-forwarded-for')?.split(',') ?? []),
    getConnInfo(c).remote.address ?? '',
  ];
  return addresses[
    Math.max(0, addresses.length - 1 - trustedProxyCount)
  ].trim();
};

export const limitAnonymousRequests = async (c, next) => {
  const {config, consumeRateLimit} = c.var.context;
  await consumeRateLimit(
    'anonymousRequest',
    getClientAddress(c, config.TRUSTED_PROXY_COUNT),
  );
  await next();
};
