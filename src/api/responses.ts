import { z } from 'zod';

import type { Capture } from './records';

// These schemas tell the API's responses from anything else that answers at its address. Records
// are checked one by one, by `parseRecord`, so that one unreadable record does not fail a page.

export const healthSchema = z.object({
  service: z.literal('tearsheet'),
  isMailConfigured: z.boolean(),
});

export const newSessionSchema = z.object({ token: z.string(), accountId: z.string() });

export const sessionListSchema = z.object({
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

export type DeviceSession = z.infer<typeof sessionListSchema>['sessions'][number];

export const librarySchema = z.object({ libraryFound: z.boolean() });

export interface FeedEntry {
  entity: string;
  record: unknown;
}

export const changePageSchema = z.object({
  changes: z.custom<FeedEntry[]>(Array.isArray),
  token: z.string(),
  hasMore: z.boolean(),
  remainingCount: z.number(),
  serverTime: z.iso.datetime(),
});

export type ChangePage = z.infer<typeof changePageSchema>;

export const pushResponseSchema = z.object({
  results: z.array(
    z.object({
      id: z.string(),
      status: z.number(),
      record: z.unknown().optional(),
      error: z.object({ code: z.string(), message: z.string() }).nullish(),
    }),
  ),
});

export type ChangeResult = z.infer<typeof pushResponseSchema>['results'][number];

export const deletedCapturePageSchema = z.object({
  captures: z.custom<Capture[]>(Array.isArray),
  nextCursor: z.string().nullable(),
});

export type DeletedCapturePage = z.infer<typeof deletedCapturePageSchema>;
