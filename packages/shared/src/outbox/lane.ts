export interface Backoff {
  firstMs: number;
  longestMs: number;
}

/** `idle`: nothing to do. `again`: there may be more. `later`: the link or the server failed. */
export type StepResult = "idle" | "again" | "later";

/** Runs one step at a time until nothing is left, and rests ever longer after each failure. */
export class Lane {
  private running: Promise<void> | null = null;
  private rest: ReturnType<typeof setTimeout> | null = null;
  private failures = 0;
  private nudged = false;
  private hurried = false;
  private stopped = false;

  constructor(
    private readonly step: () => Promise<StepResult>,
    private readonly backoff: Backoff,
  ) {}

  get busy(): Promise<void> | null {
    return this.running;
  }

  /** There may be new work. A resting lane rests on. */
  nudge(): void {
    this.nudged = true;
    if (this.running || this.rest || this.stopped) return;
    this.running = Promise.resolve().then(() => this.run());
  }

  /** The link may be back: try now. */
  hurry(): void {
    this.cancelRest();
    this.failures = 0;
    this.hurried = true;
    this.nudge();
  }

  stop(): void {
    this.stopped = true;
    this.cancelRest();
  }

  private async run(): Promise<void> {
    while (!this.stopped) {
      this.nudged = this.hurried = false;
      const result = await this.step().catch((): StepResult => "later");
      if (result === "later") {
        // A try that began on the dead link says nothing about the new one.
        if (this.hurried) continue;
        this.restAfterFailure();
        break;
      }
      this.failures = 0;
      if (result === "idle" && !this.nudged) break;
    }
    this.running = null;
  }

  private restAfterFailure(): void {
    if (this.stopped) return;
    const { firstMs, longestMs } = this.backoff;
    const ms = Math.min(longestMs, firstMs * 2 ** this.failures++);
    // Jitter, so that a restarted server is not met by every phone at once.
    this.rest = setTimeout(
      () => {
        this.rest = null;
        this.nudge();
      },
      ms * (0.5 + Math.random() / 2),
    );
  }

  private cancelRest(): void {
    if (this.rest) clearTimeout(this.rest);
    this.rest = null;
  }
}
