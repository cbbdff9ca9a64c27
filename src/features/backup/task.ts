export interface TaskOptions {
  signal?: AbortSignal;
  /** `fraction` rises from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Cooperative scheduling for long work on the JavaScript thread. */
export interface Task {
  /** Yields to the event loop once per time slice. Throws if the task was cancelled. */
  checkpoint(fraction?: number): Promise<void>;
  /** Reports completion and yields, so that the screen updates before an uninterruptible step. */
  finish(): Promise<void>;
}

export class TaskCancelledError extends Error {
  constructor() {
    super('Task was cancelled');
    this.name = 'TaskCancelledError';
  }
}

/** A task works for `timeSliceMs`, then leaves the thread free for `pauseMs`. */
interface Schedule {
  timeSliceMs: number;
  pauseMs: number;
}

/** A timer costs up to a frame on a phone, so a shorter slice mostly adds waiting. */
const FOREGROUND_SCHEDULE: Schedule = { timeSliceMs: 40, pauseMs: 0 };

export function createTask(
  { signal, onProgress }: TaskOptions = {},
  { timeSliceMs, pauseMs } = FOREGROUND_SCHEDULE,
): Task {
  let sliceStartTime = Date.now();
  let lastFraction = 0;

  async function yieldToEventLoop(): Promise<void> {
    onProgress?.(lastFraction);
    await new Promise((resolve) => setTimeout(resolve, pauseMs));
    sliceStartTime = Date.now();
  }

  function assertNotCancelled(): void {
    if (signal?.aborted) throw new TaskCancelledError();
  }

  return {
    checkpoint: async (fraction = lastFraction) => {
      lastFraction = fraction;
      if (Date.now() - sliceStartTime >= timeSliceMs) await yieldToEventLoop();
      assertNotCancelled();
    },
    finish: async () => {
      lastFraction = 1;
      // Without a progress listener there is no screen to update.
      if (onProgress) await yieldToEventLoop();
      assertNotCancelled();
    },
  };
}
