import { io } from 'socket.io-client';

import type { Unsubscribe } from '@/services/types';

const MAX_RECONNECTION_DELAY_MS = 30_000;

/**
 * Calls `listener` whenever the feed may have new entries: on `changes_available`, on every
 * connection (events sent while disconnected are lost), and when the server rejects or closes the
 * socket, so that a request finds out whether the token was revoked.
 */
export function subscribeToChanges(
  { serverUrl, token }: { serverUrl: string; token: string },
  listener: () => void,
): Unsubscribe {
  const { origin, pathname } = new URL(`${serverUrl}/socket.io`);
  const socket = io(origin, {
    path: pathname,
    auth: { token },
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    // Sockets of one origin otherwise share a connection, and with it the first one's options.
    forceNew: true,
  });
  let reconnectionTimer: ReturnType<typeof setTimeout> | undefined;

  function handleClose(): void {
    // An active socket reconnects by itself. One that the server closed does not.
    if (socket.active) return;
    reconnectionTimer = setTimeout(() => socket.connect(), MAX_RECONNECTION_DELAY_MS);
    listener();
  }

  socket.on('connect', listener);
  socket.on('changes_available', listener);
  socket.on('connect_error', handleClose);
  socket.on('disconnect', handleClose);

  return () => {
    clearTimeout(reconnectionTimer);
    socket.off().disconnect();
  };
}
