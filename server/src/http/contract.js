import {OpenAPIHono, createRoute, z} from '@hono/zod-openapi';
import {createValidationError} from '../errors.js';
import {limitAnonymousRequests} from './rateLimits.js';
import {requireSession} from './requireSession.js';

// Ids are compared as strings and bound into ciphertext, so only one spelling is valid.
export const IdSchema = z.uuid().lowercase();
export const TimestampSchema = z.iso
  .datetime()
  .regex(/^[12]/, 'year must be 1000 to 2999');
export const OrgParamsSchema = z.object({orgId: IdSchema});

const ErrorSchema = z
  .object({code: z.string(), message: z.string()})
  .openapi('Error');

const describeJson = schema => ({'application/json': {schema}});

export const createRouter = () =>
  new OpenAPIHono({
    defaultHook: result => {
      if (!result.success) {
        throw createValidationError(result.error);
      }
    },
  });

/**
 * Declares a JSON route. It requires a session unless `isPublic`, and answers 204 without `response`.
 * Handlers read `context`, `user` and `session` from `c.var`.
 */
export const defineRoute = ({
  params,
  query,
  body,
  response,
  responses,
  isPublic = false,
  middleware = [],
  ...route
}) =>
  createRoute({
    ...route,
    security: isPublic ? [] : [{bearerAuth: []}],
    middleware: [
      isPublic ? limitAnonymousRequests : requireSession,
      ...middleware,
    ],
    request: {
      params,
      query,
      body: body && {required: true, content: describeJson(body)},
    },
    responses: {
      ...(responses ??
        (response
          ? {200: {description: 'Success', content: describeJson(response)}}
          : {204: {description: 'Success'}})),
      default: {description: 'Error', content: describeJson(ErrorSchema)},
    },
  });
