import type { ReactElement } from 'react';

import { LibraryGate } from '@/components/shell/LibraryGate';
import { ViewerScreen } from '@/components/viewer/ViewerScreen';
import { parseQueryParams, useViewerRegistration } from '@/navigation/routes';
import { useRouteParams } from '@/navigation/useRouteParams';

export default function ViewerRoute(): ReactElement {
  const { captureId = '', mode, ...queryParams } = useRouteParams();
  useViewerRegistration();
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
