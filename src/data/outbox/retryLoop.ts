import { backOff } from '../server/timing';

/** Takes steps one at a time for as long as there are any, and backs off when one fails. */
export class RetryLoop {
  private running: Promise<void> | null = null;
  private timer?: ReturnType<typeof setTimeout>;
  private failures = 0;
  private isStopped = false;

  constructor(
    private readonly hasWork: () => boolean,
    private readonly step: () => Promise<void>,
  ) {}

  /** Goes on at once, and resolves when the work is done or a step has failed. */
  run(): Promise<void> {
    clearTimeout(this.timer);
    if (this.shouldGoOn()) this.running ??= this.takeSteps();
    return this.running ?? Promise.resolve();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private shouldGoOn(): boolean {
    return !this.isStopped && this.hasWork();
  }

  private async takeSteps(): Promise<void> {
    try {
      do {
        await this.step();
        this.failures = 0;
      } while (this.shouldGoOn());
    } catch {
      if (this.shouldGoOn()) this.timer = setTimeout(() => void this.run(), backOff(this.failures));
      this.failures = this.hasWork() ? this.failures + 1 : 0;
    } finally {
      this.running = null;
    }
  }
}
