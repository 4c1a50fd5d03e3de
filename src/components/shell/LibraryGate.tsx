import { Fragment, type ReactElement, type ReactNode } from 'react';

import { useSessionStore } from '@/stores/sessionStore';

/** Remounts `children` for each open library, so that they can call `useOpenLibrary`. */
export function LibraryGate({ children }: { children: ReactNode }): ReactElement | null {
  const library = useSessionStore((state) => state.library);
  return library && <Fragment key={library.instanceId}>{children}</Fragment>;
}
