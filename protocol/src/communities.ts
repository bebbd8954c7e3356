import { z } from 'zod';
import { profileSchema, profileTextSchema } from './accounts';
import { countSchema, createTextSchema, idSchema } from './primitives';
import { defineRoute, emptySchema } from './routeDefinition';

export const MAX_LISTING_DESCRIPTION_LENGTH = 500;
export const MAX_REPORT_COMMENT_LENGTH = 500;
export const MAX_COMMUNITY_QUERY_LENGTH = 200;

/** Lines of text that the server stores: no other control character, bidirectional override or lone surrogate. */
function createPublicTextSchema(minLength: 0 | 1, maxLength: number) {
  return createTextSchema(minLength, maxLength).refine(
    text => !/(?!\n)[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/u.test(text),
    'expected no control characters',
  );
}

/** An ISO 639 code. */
const languageSchema = z
  .string()
  .regex(/^[a-z]{2,3}$/, 'expected an ISO 639 code in lower case');

/** What a community's admins publish. Unlike its title and messages, the server reads it. */
export const listingInputSchema = z.object({
  name: profileTextSchema,
  description: createPublicTextSchema(1, MAX_LISTING_DESCRIPTION_LENGTH),
  specialty: profileTextSchema,
  language: languageSchema,
  /** Only verified accounts may ask to join. */
  isVerifiedOnly: z.boolean(),
  isListed: z.boolean(),
});
export type ListingInput = z.infer<typeof listingInputSchema>;

const listingSchema = listingInputSchema.extend({
  conversationId: idSchema,
  memberCount: countSchema,
  adminCount: countSchema,
  /** The longest-standing ones, without availability. */
  admins: z.array(profileSchema),
  isUnlistedByOperator: z.boolean(),
});
export type Listing = z.infer<typeof listingSchema>;

export const REPORT_REASONS = [
  'patient_data',
  'impersonation',
  'unsafe_advice',
  'abuse',
  'spam',
  'other',
] as const;

const reportSchema = z.object({
  subjectKind: z.enum(['community', 'profile']),
  /** A conversation id or a user id. */
  subjectId: idSchema,
  reason: z.enum(REPORT_REASONS),
  comment: createPublicTextSchema(0, MAX_REPORT_COMMENT_LENGTH).default(''),
});
export type Report = z.infer<typeof reportSchema>;
export type ReportSubject = Pick<Report, 'subjectKind' | 'subjectId'>;

const conversationIdSchema = z.object({ conversationId: idSchema });

export const communityRoutes = {
  searchCommunities: defineRoute(
    'POST',
    '/communities/search',
    'Find listed communities, the largest first',
    z.object({
      query: z.string().max(MAX_COMMUNITY_QUERY_LENGTH),
      language: languageSchema.optional(),
      offset: z.int().min(0).max(10_000).default(0),
    }),
    z.object({
      listings: z.array(listingSchema),
      nextOffset: countSchema.nullable(),
    }),
  ),
  getListing: defineRoute(
    'GET',
    '/communities/:conversationId',
    "Read a community's listing; only members can while it is not listed",
    conversationIdSchema,
    z.object({ listing: listingSchema.nullable() }),
  ),
  setListing: defineRoute(
    'PUT',
    '/communities/:conversationId',
    "Publish, change or hide a community's listing",
    listingInputSchema.extend(conversationIdSchema.shape),
    emptySchema,
  ),
  requestCommunityAdmission: defineRoute(
    'POST',
    '/communities/:conversationId/requests',
    'Ask to join a listed community',
    conversationIdSchema,
    emptySchema,
  ),
  createReport: defineRoute(
    'POST',
    '/reports',
    'Report a listing or a profile to the operator',
    reportSchema,
    emptySchema,
  ),
};
