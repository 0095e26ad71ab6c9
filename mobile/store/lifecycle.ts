import type { Unsubscribe } from '../services/subscription';
import { loadSignIn, observeClock } from './auth-thunks';
import { connectivityChanged } from './sync-slice';
import type { AppThunk } from './thunk';

const CLOCK_INTERVAL_MILLISECONDS = 60_000;

/** Loads the stored sign-in and starts the sync triggers. Returns the function that stops them. */
export function startApp(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { services: { network, system }, syncScheduler }) => {
    syncScheduler.start();
    void network.isConnected().then((isConnected) => dispatch(connectivityChanged(isConnected)));
    void dispatch(loadSignIn()).then(() => syncScheduler.syncNow());

    const unsubscribeFromNetwork = network.subscribe((isConnected) => {
      const { sync } = getState();
      // Android repeats events. One while already connected matters only after a failed sync.
      const shouldSync = isConnected && (!sync.isConnected || sync.errorCode !== null);
      dispatch(connectivityChanged(isConnected));
      if (shouldSync) void syncScheduler.syncNow();
    });
    const unsubscribeFromForeground = system.subscribeToForeground(() => {
      void dispatch(observeClock());
      void syncScheduler.syncNow();
    });
    const clockInterval = setInterval(() => dispatch(observeClock()), CLOCK_INTERVAL_MILLISECONDS);

    return () => {
      syncScheduler.stop();
      unsubscribeFromNetwork();
      unsubscribeFromForeground();
      clearInterval(clockInterval);
    };
  };
}
