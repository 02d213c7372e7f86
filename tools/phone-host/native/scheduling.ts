import { FRAME_MS } from '../engine/event-loop';
import type { Callback, Runtime } from '../engine/runtime';
import type { Machine } from '../machine';
import type { TurboModules } from './turbo-module';

const NORMAL_PRIORITY = 3;
const IDLE_PERIOD_MS = 50;

interface Job {
  readonly priority: number;
  work: Callback | null;
}

/** React's scheduler, which on phones is native. It never cuts a render short. */
function reactScheduler(js: Runtime, now: () => number): object {
  const jobs: Job[] = [];
  let currentPriority = NORMAL_PRIORITY;

  function queue(job: Job): Job {
    jobs.push(job);
    js.post(runMostUrgent);
    return job;
  }

  function runMostUrgent(): void {
    const job = jobs.sort((a, b) => a.priority - b.priority).shift();
    if (!job?.work) return;
    currentPriority = job.priority;
    const rest = job.work(false);
    currentPriority = NORMAL_PRIORITY;
    if (typeof rest !== 'function' || !job.work) return;
    job.work = rest as Callback;
    queue(job);
  }

  return {
    unstable_ImmediatePriority: 1,
    unstable_UserBlockingPriority: 2,
    unstable_NormalPriority: NORMAL_PRIORITY,
    unstable_LowPriority: 4,
    unstable_IdlePriority: 5,
    unstable_now: now,
    unstable_shouldYield: () => false,
    unstable_requestPaint() {},
    unstable_getCurrentPriorityLevel: () => currentPriority,
    unstable_scheduleCallback: (priority: number, work: Callback) =>
      queue({ priority, work }),
    unstable_cancelCallback: (job: Job) => (job.work = null),
  };
}

export function schedulingGlobals({ js, loop }: Machine): object {
  const cancel = (id: number): void => loop.cancel(id);
  return {
    setTimeout: (task: Callback, ms: number, ...args: unknown[]) =>
      js.after(ms, () => task(...args)),
    setInterval: (task: Callback, ms: number, ...args: unknown[]) =>
      js.after(ms, () => task(...args), Math.max(1, ms)),
    requestAnimationFrame: (task: Callback) =>
      js.after(FRAME_MS, () => task(loop.now)),
    clearTimeout: cancel,
    clearInterval: cancel,
    cancelAnimationFrame: cancel,
    nativePerformanceNow: () => loop.now,
    nativeRuntimeScheduler: reactScheduler(js, () => loop.now),
  };
}

export function schedulingModules({ js, loop }: Machine): TurboModules {
  return {
    NativeMicrotasksCxx: {
      // Made in the runtime, so that the task joins that runtime's queue.
      queueMicrotask: js.globals.eval(
        '(task) => void Promise.resolve().then(task)',
      ),
    },
    NativeIdleCallbacksCxx: {
      requestIdleCallback: (task: Callback) =>
        js.after(1, () =>
          task({ didTimeout: false, timeRemaining: () => IDLE_PERIOD_MS }),
        ),
      cancelIdleCallback: (id: number) => loop.cancel(id),
    },
  };
}
