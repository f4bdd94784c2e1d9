import {z} from '@hono/zod-openapi';
import {STORE_NAMES} from '../../db/schema/billing.js';
import {
  IdSchema,
  OrgParamsSchema,
  TimestampSchema,
  createRouter,
  defineRoute,
} from '../../http/contract.js';
import {findSubscription, redeemReceipt} from './service.js';

// An App Store transaction is about 5 kB, most of it certificates.
const MAX_RECEIPT_LENGTH = 16_384;

const SubscriptionSchema = z
  .object({
    store: z.enum(STORE_NAMES),
    productId: z.string(),
    status: z.enum(['active', 'expired']),
    renewsAt: TimestampSchema,
    willRenew: z.boolean(),
    purchaserId: IdSchema.nullable(),
  })
  .openapi('Subscription');

const OrgSubscriptionSchema = z
  .object({subscription: z.union([SubscriptionSchema, z.null()])})
  .openapi('OrgSubscription');

export const billingRouter = createRouter();

billingRouter.openapi(
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/subscription',
    summary: "Get the organisation's current or latest subscription",
    params: OrgParamsSchema,
    response: OrgSubscriptionSchema,
  }),
  async c => {
    const {context, user} = c.var;
    const {orgId} = c.req.valid('param');
    return c.json({
      subscription: await findSubscription(context, orgId, user.id),
    });
  },
);

billingRouter.openapi(
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/subscription',
    summary: 'Verify a store purchase and apply it to the organisation',
    params: OrgParamsSchema,
    body: z
      .object({
        store: z.enum(STORE_NAMES),
        receipt: z
          .string()
          .max(MAX_RECEIPT_LENGTH)
          .regex(/^[\w-][!-~]*$/, 'must be a token of printable ASCII')
          .describe(
            'An App Store signed transaction or a Google Play purchase token',
          ),
      })
      .openapi('Receipt'),
    response: OrgSubscriptionSchema,
  }),
  async c => {
    const {context, user} = c.var;
    const {orgId} = c.req.valid('param');
    await redeemReceipt(context, orgId, user.id, c.req.valid('json'));
    return c.json({
      subscription: await findSubscription(context, orgId, user.id),
    });
  },
);
