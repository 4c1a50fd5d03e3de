import type { SqlReader } from '@/db/database';

/** Returns the device time `deviceTime` corrected by the last time that the server reported. */
export async function getServerTime(reader: SqlReader, deviceTime: number): Promise<number> {
  const [row] = await reader.query<{ clock_offset_ms: number }>(
    'SELECT clock_offset_ms FROM sync_state',
  );
  return deviceTime + (row?.clock_offset_ms ?? 0);
}

/** Returns the `modifiedAt` of an edit, which is newer than the version that the user saw. */
export function getEditTimestamp(
  serverTime: number,
  record: { modifiedAt: string } | null,
): string {
  const time = record ? Math.max(serverTime, Date.parse(record.modifiedAt) + 1) : serverTime;
  return new Date(time).toISOString();
}
