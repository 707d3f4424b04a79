// npm run screenshots -- [feature...] [--screens a,b] [--states loaded,error] [--languages en]
//                        [--schemes light] [--sizes regular]
// An omitted filter selects everything. Images and contact sheets go to screenshots/.
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { SCREENS_BY_FEATURE } from '..';
import { buildServer } from '../../../dev/harness/buildServer';
import { PROJECT_DIRECTORY } from '../../../dev/harness/paths';
import { buildStaticPreview } from '../../../dev/preview/bundler';
import { startPreviewServer } from '../../../dev/preview/previewServer';
import { runScript } from '../../../dev/scripts/runScript';
import { launchBrowser } from '../../support/browser';
import { SCREEN_STATES, type ScreenSpec } from '../types';
import {
  captureScreen,
  LANGUAGES,
  SCHEMES,
  SIZES,
  type Variant,
} from './captureScreen';
import { writeContactSheets } from './contactSheet';
import { createPersonLookup } from './people';
import { startSeededBackend } from './seededBackend';

const SCREENSHOT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');

const { values: filters, positionals: featureNames } = parseArgs({
  allowPositionals: true,
  options: {
    screens: { type: 'string' },
    states: { type: 'string' },
    languages: { type: 'string' },
    schemes: { type: 'string' },
    sizes: { type: 'string' },
  },
});

function isSelected(value: string, filter: string | undefined): boolean {
  return !filter || filter.split(',').includes(value);
}

function listVariants(screen: ScreenSpec): Variant[] {
  const states = SCREEN_STATES.filter(
    state => state === 'loaded' || screen.states?.includes(state),
  );
  return states
    .flatMap(state =>
      LANGUAGES.flatMap(language =>
        SIZES.map(size => ({ state, language, size })),
      ),
    )
    .filter(
      ({ state, language, size }) =>
        isSelected(state, filters.states) &&
        isSelected(language, filters.languages) &&
        isSelected(size, filters.sizes),
    );
}

runScript(async () => {
  buildServer();
  const bundleHandler = await buildStaticPreview();
  const backend = await startSeededBackend();
  const preview = await startPreviewServer({
    apiUrl: backend.apiUrl,
    bundleHandler,
  });
  const browser = await launchBrowser();
  const getPerson = createPersonLookup(backend);
  const schemes = SCHEMES.filter(scheme => isSelected(scheme, filters.schemes));

  async function captureFeature(
    featureName: string,
    screens: ScreenSpec[],
  ): Promise<void> {
    const outputDirectory = path.join(SCREENSHOT_DIRECTORY, featureName);
    const imagePaths: string[] = [];
    fs.rmSync(outputDirectory, { recursive: true, force: true });
    for (const screen of screens.filter(({ name }) =>
      isSelected(name, filters.screens),
    )) {
      for (const variant of listVariants(screen)) {
        try {
          const person =
            screen.user === 'signedOut'
              ? null
              : await getPerson(screen.user, variant.state === 'empty');
          imagePaths.push(
            ...(await captureScreen(screen, {
              ...variant,
              browser,
              previewUrl: preview.url,
              person,
              schemes,
              outputDirectory,
            })),
          );
        } catch (error) {
          console.error(
            `${featureName}/${screen.name} failed:`,
            variant,
            error,
          );
          process.exitCode = 1;
        }
      }
    }
    for (const sheetPath of await writeContactSheets(
      imagePaths,
      path.join(outputDirectory, 'sheet'),
    )) {
      console.log(sheetPath);
    }
  }

  for (const [featureName, screens] of Object.entries(SCREENS_BY_FEATURE)) {
    if (isSelected(featureName, featureNames.join(','))) {
      await captureFeature(featureName, screens);
    }
  }
  await browser.close();
  await preview.stop();
  await backend.stop();
});
