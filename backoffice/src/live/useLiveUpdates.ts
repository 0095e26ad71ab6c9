import { useDebouncedCallback, useInterval, useThrottledCallback } from '@mantine/hooks';
import { useQueryClient } from '@tanstack/react-query';
import useWebSocket from 'partysocket/use-ws';
import { useState } from 'react';

type LiveStatus = 'connecting' | 'live' | 'disconnected';

const LIVE_URL = `${location.origin.replace('http', 'ws')}/admin/live`;

/** Limits the refetch rate when many phones sync at once. */
const REFETCH_THROTTLE_MS = 2_000;
const POLL_INTERVAL_MS = 60_000;
/** The server sends a heartbeat every 15 s. A browser does not report a silently dropped socket. */
const HEARTBEAT_TIMEOUT_MS = 40_000;

/**
 * Refetches the mounted queries whenever a phone of the company syncs.
 *
 * It also polls, which covers a lost connection and the change of date at midnight.
 */
export function useLiveUpdates(): LiveStatus {
  const queryClient = useQueryClient();
  const [status, setStatus] = useState<LiveStatus>('connecting');
  const refetchQueries = useThrottledCallback(
    () => queryClient.invalidateQueries(),
    REFETCH_THROTTLE_MS,
  );
  useInterval(refetchQueries, POLL_INTERVAL_MS, { autoInvoke: true });

  const restartHeartbeatTimeout = useDebouncedCallback(
    (socket: { reconnect: () => void }) => socket.reconnect(),
    HEARTBEAT_TIMEOUT_MS,
  );

  const socket = useWebSocket(LIVE_URL, undefined, {
    minReconnectionDelay: 1_000,
    maxReconnectionDelay: 10_000,
    onMessage({ data }) {
      setStatus('live');
      restartHeartbeatTimeout(socket);
      // `subscribed` refetches too: a phone may have synced while the socket was closed.
      if (data !== 'heartbeat') refetchQueries();
    },
    onClose: () => setStatus('disconnected'),
  });

  return status;
}
