import { SECOND } from '../../../domain/time/durations';
import type { Backend } from '../server/backend';
import { isChangingSignIn } from '../server/changeSignIn';
import { backOff } from '../server/timing';
import { isDenial, type Source } from './source';

/** A server that stays silent this long counts as out of reach, whatever the phone says. */
const SILENCE = 8 * SECOND;

export type LiveStatus = 'loading' | 'fresh' | 'offline' | 'denied' | 'failed';

export interface LiveState<Data> {
  status: LiveStatus;
  /** The last that the server confirmed, perhaps in an earlier run. Undefined if it never has. */
  data: Data | undefined;
}

/** One source's listener and latest state, shared by all who watch it. */
export class SharedListener<Data> {
  readonly watchers = new Set<() => void>();
  private stopListening: (() => void) | null = null;
  private timer?: ReturnType<typeof setTimeout>;
  private failures = 0;

  constructor(
    private readonly backend: Backend,
    readonly source: Source<Data>,
    public state: LiveState<Data>,
    private readonly owner: { onData(data: Data): void; onDenied(): void; onStale(): void },
  ) {}

  start(): void {
    if (this.stopListening) return;
    // One that answers once has a time-out of its own, and may be waiting for a cold function.
    if (this.source.livePath) this.awaitAnswer();
    this.stopListening = this.source.listen(this.backend, {
      next: (data) => {
        clearTimeout(this.timer);
        this.failures = 0;
        this.owner.onData(data);
        this.update({ status: 'fresh', data });
      },
      unconfirmed: () => {
        if (this.state.status !== 'fresh') return;
        this.setStatus('loading');
        this.awaitAnswer();
      },
      error: (error) => this.fail(error),
    });
  }

  stop(): void {
    clearTimeout(this.timer);
    this.stopListening?.();
    this.stopListening = null;
  }

  restart(): void {
    if (!this.stopListening) return;
    this.stop();
    this.start();
  }

  setStatus(status: LiveStatus): void {
    if (status !== this.state.status) this.update({ ...this.state, status });
  }

  private fail(error: unknown): void {
    this.after(backOff(this.failures), () => this.restart());
    this.failures += 1;
    const { status, data } = this.state;
    if (!isDenial(error)) {
      if (this.failures === 1 && this.source.livePath && data !== undefined) this.owner.onStale();
      return this.setStatus(status === 'offline' ? status : 'failed');
    }
    if (status === 'denied' || isChangingSignIn(this.backend)) return;
    this.update({ status: 'denied', data: undefined });
    this.owner.onDenied();
  }

  private awaitAnswer(): void {
    this.after(SILENCE, () => this.setStatus('offline'));
  }

  private after(delay: number, action: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(action, delay);
  }

  private update(state: LiveState<Data>): void {
    this.state = state;
    for (const watcher of [...this.watchers]) watcher();
  }
}
