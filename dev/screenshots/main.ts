import { rmSync } from 'node:fs';
import { chromium, type Browser, type Page } from '@playwright/test';

import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from '../../e2e/support/browser-options';
import { startPreviewServer } from '../server/start-preview-server';
import { capturePdfs } from './capture-pdfs';
import { captureScene, type Picture } from './capture-scene';
import { writeContactSheets, writeReadmeImages } from './compose-pictures';
import { OUTPUT_DIRECTORY, parseOptions, PDF_SCENE_NAME, type Options } from './options';

interface Job<Result> {
  name: string;
  run: (page: Page) => Promise<Result>;
}

/** Runs each job in a page of its own. A failed job is logged, and has no result. */
async function runJobs<Result>(
  jobs: readonly Job<Result>[],
  workerCount: number,
  baseURL: string,
): Promise<Result[]> {
  const results: Result[][] = jobs.map(() => []);
  const queue = jobs.entries();

  async function runWorker(browser: Browser): Promise<void> {
    for (const [index, { name, run }] of queue) {
      const contextOptions = { ...PHONE_CONTEXT_OPTIONS, reducedMotion: 'reduce' } as const;
      const page = await browser.newPage({ ...contextOptions, baseURL });
      try {
        results[index] = [await run(page)];
        console.log(`Wrote ${name}`);
      } catch (error) {
        console.error(`Failed ${name}:`, error);
        process.exitCode = 1;
      }
      await page.close();
    }
    await browser.close();
  }

  // A browser takes one screenshot at a time, so each worker has its own.
  await Promise.all(
    jobs.slice(0, workerCount).map(() => chromium.launch(getLaunchOptions()).then(runWorker)),
  );
  return results.flat();
}

function createCaptureJobs({ sceneNames, languages, variants }: Options): Job<Picture[]>[] {
  return sceneNames.flatMap((sceneName) =>
    sceneName === PDF_SCENE_NAME
      ? { name: sceneName, run: capturePdfs }
      : languages.map((language) => ({
          name: `${sceneName} (${language})`,
          run: (page: Page) => captureScene(page, { sceneName, language }, variants),
        })),
  );
}

function createSheetJobs(pictures: Picture[]): Job<void>[] {
  return [...new Set(pictures.map(({ group }) => group))].map((group) => {
    const groupPictures = pictures.filter((picture) => picture.group === group);
    return {
      name: `contact sheets of ${group}`,
      run: (page) => writeContactSheets(page, group, groupPictures),
    };
  });
}

async function writeScreenshots(): Promise<void> {
  const options = parseOptions();
  const previewUrl = options.previewUrl ?? (await startPreviewServer()).url;
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

  const { workerCount } = options;
  const pictures = (await runJobs(createCaptureJobs(options), workerCount, previewUrl)).flat();
  const sheetJobs = createSheetJobs(pictures);
  if (options.updatesReadme) sheetJobs.push({ name: 'docs/images', run: writeReadmeImages });
  await runJobs(sheetJobs, workerCount, previewUrl);
  console.log(`${pictures.length} pictures and their contact sheets are in ${OUTPUT_DIRECTORY}`);
  process.exit();
}

void writeScreenshots();
