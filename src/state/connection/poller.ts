const POLL_INTERVAL_MS = 5_000;

type Poller = {
  /** Polls until the function that it answers is called. */
  watch(): () => void;
  setForeground(isForeground: boolean): void;
  stop(): void;
};

/** Calls `poll` every 5 s while a screen watches and the app is in the foreground. */
export function createPoller(
  poll: () => Promise<unknown>,
  onRunningChange: (isRunning: boolean) => void,
): Poller {
  let watchers = 0;
  let isForeground = true;
  let isStopped = false;
  let isRunning = false;
  let dueAt = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function schedule(): void {
    clearTimeout(timer);
    if (!isRunning) return;
    const waitMs = Math.min(dueAt - Date.now(), POLL_INTERVAL_MS);
    if (waitMs > 0) timer = setTimeout(pollNow, waitMs);
    else pollNow();
  }

  function pollNow(): void {
    dueAt = Date.now() + POLL_INTERVAL_MS;
    void poll().finally(schedule);
  }

  function update(): void {
    const shouldRun = watchers > 0 && isForeground && !isStopped;
    if (shouldRun === isRunning) return;
    isRunning = shouldRun;
    onRunningChange(isRunning);
    schedule();
  }

  return {
    watch() {
      watchers += 1;
      update();
      return () => {
        watchers -= 1;
        update();
      };
    },
    setForeground(value) {
      isForeground = value;
      dueAt = 0;
      update();
    },
    stop() {
      isStopped = true;
      update();
    },
  };
}
