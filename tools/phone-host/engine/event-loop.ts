import { setImmediate as nextTurn } from 'node:timers/promises';

export const FRAME_MS = 16;
const MOST_TASKS_AT_ONCE = 20_000;

interface Timer {
  readonly at: number;
  readonly task: () => void;
  readonly every?: number;
}

/** A clock that moves only when told to, so every run is the same. */
export class EventLoop {
  /** Milliseconds since the launch. */
  now = 0;
  private lastId = 0;
  private readonly tasks: (() => void)[] = [];
  private readonly timers = new Map<number, Timer>();

  constructor(private readonly launchedAt: number) {}

  get date(): number {
    return this.launchedAt + Math.floor(this.now);
  }

  post(task: () => void): void {
    this.tasks.push(task);
  }

  after(ms: number, task: () => void, every?: number): number {
    this.lastId += 1;
    const at = this.now + Math.max(0, ms || 0);
    this.timers.set(this.lastId, { at, task, every });
    return this.lastId;
  }

  cancel(id: number): void {
    this.timers.delete(id);
  }

  /** Runs all that falls due in that time. */
  async pass(ms: number): Promise<void> {
    const end = this.now + ms;
    let tasksAtOnce = 0;
    for (;;) {
      const before = this.now;
      const task = this.tasks.shift() ?? this.advanceToTimer(end);
      if (!task) break;
      task();
      tasksAtOnce = this.now > before ? 0 : tasksAtOnce + 1;
      if (tasksAtOnce > MOST_TASKS_AT_ONCE) throw new Error('It never rests.');
    }
    this.now = end;
    // Node reports rejections that nothing handled only between its own turns.
    await nextTurn();
  }

  private advanceToTimer(end: number): (() => void) | undefined {
    let soonest: [number, Timer] | undefined;
    for (const entry of this.timers) {
      if (entry[1].at < (soonest?.[1].at ?? Infinity)) soonest = entry;
    }
    if (!soonest || soonest[1].at > end) return undefined;
    const [id, timer] = soonest;
    if (timer.every === undefined) this.timers.delete(id);
    else this.timers.set(id, { ...timer, at: timer.at + timer.every });
    this.now = timer.at;
    return timer.task;
  }
}
