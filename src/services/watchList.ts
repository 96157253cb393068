import { MOST_WATCHED } from '@liftkin/domain';
import type { Live } from './live';

/** The gyms and members on screen, whose changes the server should announce. */
export interface WatchList {
  /** Returns a function that takes them off the list. */
  add(ids: readonly string[]): () => void;
}

export function createWatchList(live: Live): WatchList {
  const groups = new Set<string[]>();
  let due = false;

  async function announce() {
    if (due) return;

    // One screen leaves as the next arrives, and the two make one event.
    due = true;
    await Promise.resolve();
    due = false;

    const ids = [...new Set([...groups].flat())].slice(-MOST_WATCHED);

    // A list that doesn't get through is sent again on reconnecting.
    await live.emit('watch', { ids }).catch(() => {});
  }

  live.connected.subscribe(connected => {
    if (connected && groups.size > 0) void announce();
  });

  return {
    add(ids) {
      const group = [...ids];
      groups.add(group);
      void announce();

      return () => {
        groups.delete(group);
        void announce();
      };
    },
  };
}
