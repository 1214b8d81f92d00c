export interface CoalescedTask {
  requestRun(): void;
  stop(): void;
}

/**
 * The first request runs `task` at once. Requests during that run, or within `cooldownMs` after it
 * settles, share one later run. Runs never overlap, so a slow refetch is not cancelled by the next.
 */
export function createCoalescedTask(task: () => Promise<void>, cooldownMs: number): CoalescedTask {
  let isBusy = false;
  let isRunRequested = false;
  let isStopped = false;
  let cooldownTimeout: ReturnType<typeof setTimeout> | undefined;

  function startCooldown(): void {
    if (isStopped) return;
    cooldownTimeout = setTimeout(() => {
      isBusy = false;
      if (isRunRequested) requestRun();
    }, cooldownMs);
  }

  function requestRun(): void {
    isRunRequested = isBusy;
    if (isBusy) return;
    isBusy = true;
    void task().finally(startCooldown);
  }

  return {
    requestRun,
    stop() {
      isStopped = true;
      clearTimeout(cooldownTimeout);
    },
  };
}
