import {z} from '@hono/zod-openapi';
import {REPORT_STATUSES} from '../../db/schema/reports.js';
import {
  IdSchema,
  OrgParamsSchema,
  createRouter,
  defineRoute,
} from '../../http/contract.js';
import {MAX_PAGE_SIZE} from '../../limits.js';
import {MemberGrantsSchema} from '../keys/schemas.js';
import {getReportSummary, getTranscript, listReports} from './read.js';
import {
  ReportCreationSchema,
  ReportPageSchema,
  ReportSchema,
  ReportSummarySchema,
  TranscriptPageSchema,
  serializeReport,
} from './schemas.js';
import {addReportGrants, createReport, setReportStatus} from './service.js';

const ReportParamsSchema = OrgParamsSchema.extend({reportId: IdSchema});

const PageQuerySchema = z.object({
  before: z.coerce.number().int().positive().optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(50),
});

export const reportsRouter = createRouter();

reportsRouter.openapi(
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/reports',
    summary: 'Report a conversation, post, comment or gallery item',
    params: OrgParamsSchema,
    body: ReportCreationSchema,
    response: ReportSchema,
  }),
  async c => {
    const {context, user} = c.var;
    const {orgId} = c.req.valid('param');
    const input = c.req.valid('json');
    return c.json(
      serializeReport(await createReport(context, orgId, user.id, input)),
    );
  },
);

reportsRouter.openapi(
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/reports',
    summary: 'List the reports that the user made or may review, newest first',
    params: OrgParamsSchema,
    query: PageQuerySchema.extend({
      role: z.enum(['reporter', 'reviewer']).optional(),
      status: z.enum(REPORT_STATUSES).optional(),
      id: IdSchema.optional(),
    }),
    response: ReportPageSchema,
  }),
  async c => {
    const {context, user} = c.var;
    const {orgId} = c.req.valid('param');
    return c.json(
      await listReports(context, orgId, user.id, c.req.valid('query')),
    );
  },
);

reportsRouter.openapi(
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/report-summary',
    summary: 'Count open reports, and list the grants that reports lack',
    params: OrgParamsSchema,
    response: ReportSummarySchema,
  }),
  async c => {
    const {context, user} = c.var;
    const {orgId} = c.req.valid('param');
    return c.json(await getReportSummary(context, orgId, user.id));
  },
);

reportsRouter.openapi(
  defineRoute({
    method: 'patch',
    path: '/orgs/{orgId}/reports/{reportId}',
    summary: 'Start reviewing a report, or close it',
    params: ReportParamsSchema,
    body: z.object({status: z.enum(['reviewing', 'closed'])}),
    response: ReportSchema,
  }),
  async c => {
    const {context, user} = c.var;
    const params = c.req.valid('param');
    const {status} = c.req.valid('json');
    return c.json(
      serializeReport(await setReportStatus(context, params, user.id, status)),
    );
  },
);

reportsRouter.openapi(
  defineRoute({
    method: 'post',
    path: '/orgs/{orgId}/reports/{reportId}/grants',
    summary: "Grant a report's key to admins who lack it",
    params: ReportParamsSchema,
    body: z.object({grants: MemberGrantsSchema}),
  }),
  async c => {
    const {context, user} = c.var;
    const {grants} = c.req.valid('json');
    await addReportGrants(context, c.req.valid('param'), user.id, grants);
    return c.body(null, 204);
  },
);

reportsRouter.openapi(
  defineRoute({
    method: 'get',
    path: '/orgs/{orgId}/reports/{reportId}/transcript',
    summary: 'Page backwards through a reported conversation',
    params: ReportParamsSchema,
    query: PageQuerySchema,
    response: TranscriptPageSchema,
  }),
  async c => {
    const {context, user} = c.var;
    const params = c.req.valid('param');
    return c.json(
      await getTranscript(context, params, user.id, c.req.valid('query')),
    );
  },
);
