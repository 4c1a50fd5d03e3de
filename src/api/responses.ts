import { z } from 'zod';

import type { Capture, Schemas } from './records';

// These schemas tell the API's responses from anything else that answers at its address. They
// leave records unchecked, so that one unreadable record does not fail its whole page.

/** An entry of the feed, which a newer server may fill with an entity or record unknown here. */
export interface FeedEntry {
  entity: string;
  record: unknown;
}

export type ChangePage = Omit<Schemas['FeedPage'], 'changes'> & { changes: FeedEntry[] };
export type ChangeResult = Pick<Schemas['ChangeResult'], 'id'> & {
  status: number;
  record?: unknown;
  error?: Schemas['ApiError'] | null;
};
export type DeviceSession = Schemas['Session'];
export type DeletedCapturePage = Schemas['DeletedCapturePage'];

export const errorSchema: z.ZodType<Schemas['ApiError']> = z.object({
  code: z.string(),
  message: z.string(),
});

export const healthSchema: z.ZodType<Schemas['Health']> = z.object({
  service: z.literal('tearsheet'),
  version: z.string(),
  passwordResetAvailable: z.boolean(),
});

export const newSessionSchema: z.ZodType<Schemas['SignInResponse']> = z.object({
  token: z.string(),
  accountId: z.string(),
});

export const sessionListSchema: z.ZodType<Schemas['SessionList']> = z.object({
  sessions: z.array(
    z.object({
      id: z.string(),
      deviceName: z.string(),
      createdAt: z.string(),
      lastSeenAt: z.string(),
      isCurrent: z.boolean(),
    }),
  ),
});

export const librarySchema: z.ZodType<Schemas['Library']> = z.object({ libraryFound: z.boolean() });

export const changePageSchema: z.ZodType<ChangePage> = z.object({
  changes: z.custom<FeedEntry[]>(Array.isArray),
  token: z.string(),
  hasMore: z.boolean(),
  remainingCount: z.number(),
  serverTime: z.iso.datetime(),
});

export const pushResponseSchema: z.ZodType<{ results: ChangeResult[] }> = z.object({
  results: z.array(
    z.object({
      id: z.string(),
      status: z.number(),
      record: z.unknown().optional(),
      error: errorSchema.nullish(),
    }),
  ),
});

export const deletedCapturePageSchema: z.ZodType<DeletedCapturePage> = z.object({
  captures: z.custom<Capture[]>(Array.isArray),
  nextCursor: z.string().nullable(),
});

export const assetSchema: z.ZodType<Pick<Schemas['Asset'], 'ref'>> = z.object({ ref: z.string() });
