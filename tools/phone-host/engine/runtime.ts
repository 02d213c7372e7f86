import { constants, createContext, Script } from 'node:vm';

import type { EventLoop } from './event-loop';
import type { Faults } from './faults';
import { makeLikeHermes, type Globals } from './like-hermes';

/** Running any script empties a context's queue of microtasks. */
const FLUSH = new Script('');

/** One JavaScript thread of a phone, with globals and microtasks of its own. */
export class Runtime {
  readonly globals = createContext(constants.DONT_CONTEXTIFY, {
    microtaskMode: 'afterEvaluate',
  }) as Globals;
  private isBusy = false;

  constructor(
    private readonly loop: EventLoop,
    private readonly faults: Faults,
    private readonly measure: (task: () => void) => void,
  ) {
    makeLikeHermes(this.globals, loop);
  }

  /** Runs one task now, and then its microtasks. What it throws is a fault. */
  run(task: () => unknown): void {
    if (this.isBusy) return void task();
    this.isBusy = true;
    this.measure(() => {
      try {
        task();
      } catch (error) {
        this.faults.add(error);
      }
      FLUSH.runInContext(this.globals);
    });
    this.isBusy = false;
  }

  post(task: () => unknown): void {
    this.loop.post(() => this.run(task));
  }

  after(ms: number, task: () => unknown, every?: number): number {
    return this.loop.after(ms, () => this.run(task), every);
  }

  /** Plain data as this runtime's own objects, as the native side would hand it over. */
  copy<Data>(data: Data): Data {
    return data === undefined
      ? data
      : this.globals.JSON.parse(JSON.stringify(data));
  }

  /** A native method that answers later, with plain data or an error. */
  later<Args extends unknown[]>(
    answer: (...args: Args) => unknown,
  ): (...args: Args) => Promise<unknown> {
    return (...args) =>
      new this.globals.Promise((resolve, reject) =>
        this.post(() => {
          try {
            resolve(this.copy(answer(...args)));
          } catch (error) {
            reject(new this.globals.Error((error as Error).message));
          }
        }),
      );
  }

  /** Calls back later, as older native modules answer. */
  callBack(callback: Callback, ...answer: unknown[]): void {
    this.post(() => callback(...this.copy(answer)));
  }
}

export type Callback = (...args: unknown[]) => unknown;
