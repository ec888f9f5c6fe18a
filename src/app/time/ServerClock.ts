import { Store } from "../services/Store";

const SAMPLE_COUNT = 4;
// A smaller change is network jitter, and no reason to render.
const MIN_OFFSET_CHANGE_MS = 2_000;

/** Estimates the server's time from heartbeats, because the phone's clock can be wrong or jump. */
export class ServerClock {
  /** What to add to `Date.now()`. It stays valid offline, and follows a jump of the phone's clock at the next heartbeat. */
  readonly phoneOffsetMs = new Store(0);

  private monotonicOffsetsMs: number[] = [];

  addSample(serverTime: string): void {
    const offsetMs = Date.parse(serverTime) - performance.now();
    this.monotonicOffsetsMs = [...this.monotonicOffsetsMs, offsetMs].slice(-SAMPLE_COUNT);
    const phoneOffsetMs = this.getLiveTime() - Date.now();
    if (Math.abs(phoneOffsetMs - this.phoneOffsetMs.get()) >= MIN_OFFSET_CHANGE_MS)
      this.phoneOffsetMs.set(phoneOffsetMs);
  }

  /**
   * Returns epoch milliseconds that no change of the phone's clock affects. The result is early after the phone has
   * slept, which stops `performance.now()`, until the connection is live again.
   */
  getLiveTime(): number {
    if (this.monotonicOffsetsMs.length === 0) return Date.now();
    // The highest offset is that of the least delayed heartbeat.
    return Math.round(performance.now() + Math.max(...this.monotonicOffsetsMs));
  }
}
