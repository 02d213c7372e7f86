export interface Work {
  /** Native views made. */
  views: number;
  /** Trees that React handed to the native side. */
  commits: number;
  /** CPU time on the JavaScript thread. */
  jsMs: number;
  /** The longest that a tap could have been kept waiting. */
  longestTaskMs: number;
}

const noWork = (): Work => ({
  views: 0,
  commits: 0,
  jsMs: 0,
  longestTaskMs: 0,
});

function cpuMs(): number {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1000;
}

/** Counts the app's work, and leaves out the host's own. */
export class Meter {
  work = noWork();
  private leftOutMs = 0;

  /** The work since the last reading. */
  read(): Work {
    const { work } = this;
    this.work = noWork();
    return work;
  }

  time(task: () => void): void {
    const start = cpuMs() - this.leftOutMs;
    task();
    const ms = cpuMs() - this.leftOutMs - start;
    this.work.jsMs += ms;
    this.work.longestTaskMs = Math.max(this.work.longestTaskMs, ms);
  }

  leaveOut(task: () => void): void {
    const start = cpuMs() - this.leftOutMs;
    task();
    this.leftOutMs = cpuMs() - start;
  }
}
