import { getCaptureDetails, type CaptureDetails } from '@/library/queries/captures';
import { useLibraryQuery } from '@/stores/libraryQuery';

/** Keeps the previous capture's details until those of `captureId` have loaded. */
export function useCaptureDetails(captureId: string): CaptureDetails | null {
  const { data } = useLibraryQuery({
    key: ['captureDetails', captureId],
    read: (database) => getCaptureDetails(database, captureId),
    keepsPreviousData: true,
  });
  return data ?? null;
}
