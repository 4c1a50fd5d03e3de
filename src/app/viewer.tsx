import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LibraryGate } from '@/components/shell/LibraryGate';
import { ViewerScreen } from '@/components/viewer/ViewerScreen';
import { parseQueryParams, type CaptureQueryParams } from '@/navigation/routes';

type ViewerParams = CaptureQueryParams & { captureId?: string; mode?: string };

export default function ViewerRoute(): ReactElement {
  const { captureId = '', mode, ...queryParams } = useLocalSearchParams<ViewerParams>();
  return (
    <LibraryGate>
      <ViewerScreen
        key={captureId}
        captureId={captureId}
        query={mode === 'eyedropper' ? null : parseQueryParams(queryParams)}
      />
    </LibraryGate>
  );
}
