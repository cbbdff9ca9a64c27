import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { LANGUAGES, type Language } from '@/domain/language';

import { SCENES } from './scenes';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'output/screenshots');
export const PDF_SCENE_NAME = 'pdf';

const VIEWPORT_HEIGHTS = { '320': 640, '390': 844 };

/** What can change without restarting a scene. */
export interface Variant {
  name: string;
  viewport: { width: number; height: number };
  colorScheme: 'dark' | 'light';
  fontScale: number;
}

export interface Options {
  sceneNames: string[];
  languages: Language[];
  variants: Variant[];
  workerCount: number;
  /** The URL of a preview that is already running. */
  previewUrl: string | undefined;
  updatesReadme: boolean;
}

/** `filter` is a comma-separated subset of `values`. Without it, all are selected. */
function selectValues<Value extends string>(values: readonly Value[], filter?: string): Value[] {
  const names: readonly string[] = filter?.split(',') ?? values;
  const unknownName = names.find((name) => !values.some((value) => value === name));
  if (unknownName !== undefined) {
    throw new Error(`Unknown value "${unknownName}", expected one of: ${values.join(', ')}`);
  }
  return values.filter((value) => names.includes(value));
}

/**
 * `npm run screenshots -- --scene live,pdf --language fr --width 320 --scheme dark --text 200`
 * narrows the run. `--readme` also rewrites docs/images, and needs the English scenes at 390 points.
 */
export function parseOptions(): Options {
  const { values } = parseArgs({
    options: {
      scene: { type: 'string' },
      language: { type: 'string' },
      width: { type: 'string' },
      scheme: { type: 'string' },
      text: { type: 'string' },
      readme: { type: 'boolean', default: false },
    },
  });
  const colorSchemes = selectValues(['dark', 'light'], values.scheme);
  const variants = selectValues(['390', '320'], values.width).flatMap((width) =>
    selectValues(['100', '200'], values.text).flatMap((textSize) =>
      // Large text changes the layout only, so one colour scheme shows it.
      (textSize === '100' ? colorSchemes : colorSchemes.slice(-1)).map((colorScheme) => ({
        name: `${width}-${colorScheme}${textSize === '100' ? '' : '-large-text'}`,
        viewport: { width: Number(width), height: VIEWPORT_HEIGHTS[width] },
        colorScheme,
        fontScale: Number(textSize) / 100,
      })),
    ),
  );
  return {
    sceneNames: selectValues([...Object.keys(SCENES), PDF_SCENE_NAME], values.scene),
    languages: selectValues(LANGUAGES, values.language),
    variants,
    workerCount: availableParallelism(),
    previewUrl: process.env.PREVIEW_URL,
    updatesReadme: values.readme,
  };
}
