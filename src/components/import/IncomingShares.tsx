import { useEffect, type ReactElement } from 'react';

import { useServices } from '@/stores/ServicesContext';

import { receiveShares } from './importActions';
import { ImportProgressCard } from './ImportProgressCard';
import { RejectedFilesSheet } from './RejectedFilesSheet';
import { ShareSheet } from './ShareSheet';

/** Receives shares, and shows the state of every import above whichever screen is open. */
export function IncomingShares(): ReactElement {
  const services = useServices();
  useEffect(() => receiveShares(services), [services]);
  return (
    <>
      <ImportProgressCard />
      <ShareSheet />
      <RejectedFilesSheet />
    </>
  );
}
