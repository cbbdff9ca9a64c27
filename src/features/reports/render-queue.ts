import type { Services } from '@/services/services';

export const RENDER_TIMEOUT_MS = 30_000;

const lastJobs = new WeakMap<Services, Promise<unknown>>();

/** Concurrent renders hang, so a job that renders starts only after the previous one settles. */
export function enqueueRenderJob<Value>(
  services: Services,
  runJob: () => Promise<Value>,
): Promise<Value> {
  const job = (lastJobs.get(services) ?? Promise.resolve()).then(runJob, runJob);
  lastJobs.set(services, job);
  return job;
}

/** A single render can hang too, and would then block the queue for good. */
export function renderPdfWithTimeout(
  services: Services,
  document: Parameters<Services['renderPdf']>[0],
): Promise<string> {
  const render = services.renderPdf(document);
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`PDF render timed out after ${RENDER_TIMEOUT_MS} ms`)),
      RENDER_TIMEOUT_MS,
    );
    render.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
