export const RETRY_DELAY_MS = 10_000;

/** Runs an idempotent task one call at a time, and repeats it after a failure until it succeeds. */
export class RetryingTask {
  private queue = Promise.resolve();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(
    private readonly task: () => Promise<void>,
    private readonly onError: (error: unknown) => void,
  ) {}

  /** Resolves after one attempt, whether or not that succeeded. */
  run(): Promise<void> {
    this.isStopped = false;
    this.queue = this.queue.then(() => this.attemptTask());
    return this.queue;
  }

  /** The task calls this itself when it is incomplete without an error. */
  scheduleRetry(): void {
    if (!this.isStopped) this.retryTimer = setTimeout(() => void this.run(), RETRY_DELAY_MS);
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async attemptTask(): Promise<void> {
    if (this.isStopped) return;
    clearTimeout(this.retryTimer);
    try {
      await this.task();
    } catch (error) {
      this.onError(error);
      this.scheduleRetry();
    }
  }
}
