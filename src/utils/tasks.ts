/** One function that ends several subscriptions. */
export function stopAll(...stops: (() => void)[]) {
  return () => stops.forEach(stop => stop());
}

/** Runs a task at once, and once more for all the calls that come during it or just after. */
export function coalesced(task: () => Promise<unknown>, restMs: number) {
  let running = false;
  let wanted = false;

  return async () => {
    wanted = true;
    if (running) return;

    running = true;
    while (wanted) {
      wanted = false;
      await Promise.allSettled([task(), new Promise<void>(resolve => setTimeout(resolve, restMs))]);
    }
    running = false;
  };
}
