import path from 'node:path';
import type { Browser } from 'playwright-core';
import type { Person } from '../../../dev/harness/people';
import { Phone } from '../../support/Phone';
import type { ScreenSpec, ScreenState } from '../types';
import { interceptRequests, scaleText, trackRequests } from './pageState';

export const LANGUAGES = ['en', 'ko'] as const;
export const SCHEMES = ['light', 'dark'] as const;
export const SIZES = ['regular', 'small'] as const;

const DISPLAY_BY_SIZE = {
  regular: { viewport: { width: 390, height: 844 }, textScale: 1 },
  small: { viewport: { width: 320, height: 640 }, textScale: 1.5 },
};

export interface Variant {
  state: ScreenState;
  language: (typeof LANGUAGES)[number];
  size: (typeof SIZES)[number];
}

interface CaptureOptions extends Variant {
  browser: Browser;
  previewUrl: string;
  person: Person | null;
  schemes: (typeof SCHEMES)[number][];
  outputDirectory: string;
}

async function openRoute(
  phone: Phone,
  { route }: ScreenSpec,
  person: Person | null,
): Promise<void> {
  const target =
    typeof route === 'function'
      ? person && (await route({ person, buildingId: person.buildingId }))
      : route;
  if (target) {
    await phone.navigate(...target);
  }
}

/** Captures one variant of `screen` in each color scheme, and returns the image paths. */
export async function captureScreen(
  screen: ScreenSpec,
  options: CaptureOptions,
): Promise<string[]> {
  const {
    browser,
    previewUrl,
    person,
    state,
    language,
    size,
    schemes,
    outputDirectory,
  } = options;
  const { viewport, textScale } = DISPLAY_BY_SIZE[size];
  const phone = await Phone.create(browser, previewUrl, person, {
    viewport,
    locale: language,
    colorScheme: schemes[0],
    device: screen.device,
  });
  const { page } = phone;
  try {
    const waitForIdle = trackRequests(page, state);
    await interceptRequests(page, state);
    if (textScale !== 1) {
      await scaleText(page, textScale);
    }
    await phone.launch();
    await openRoute(phone, screen, person);
    if (screen.interact && state !== 'loading' && state !== 'error') {
      await screen.interact(phone, texts => texts[language]);
    }
    if (state === 'offline') {
      await waitForIdle();
      await phone.setOnline(false);
    }

    const imagePaths: string[] = [];
    for (const scheme of schemes) {
      await page.emulateMedia({ colorScheme: scheme });
      await waitForIdle();
      const imagePath = path.join(
        outputDirectory,
        `${screen.name}.${state}.${language}.${size}.${scheme}.png`,
      );
      await page.screenshot({ path: imagePath });
      imagePaths.push(imagePath);
    }
    if (phone.uncaughtErrors[0]) {
      throw phone.uncaughtErrors[0];
    }
    return imagePaths;
  } finally {
    await phone.close();
  }
}
