import {authenticateToken} from '../modules/auth/sessions.js';

export const requireSession = async (c, next) => {
  const token = c.req.header('authorization')?.match(/^Bearer (.+)$/)?.[1];
  const {user, session} = await authenticateToken(c.var.context.db, token);
  await c.var.context.consumeRateLimit('request', user.id);
  c.set('user', user);
  c.set('session', session);
  await next();
};
