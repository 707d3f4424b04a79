import fs from 'node:fs/promises';
import path from 'node:path';
import postcss from 'postcss';
import tailwindcss from 'tailwindcss';
import { PROJECT_DIRECTORY } from './paths';

/** Compiles global.css with Tailwind. One process can compile for one `platform` only. */
export async function compileStyles(platform: 'ios' | 'web'): Promise<string> {
  // NativeWind's Tailwind preset reads its target platform from this variable.
  process.env.NATIVEWIND_OS = platform;
  const inputPath = path.join(PROJECT_DIRECTORY, 'global.css');
  const processor = postcss([
    tailwindcss(path.join(PROJECT_DIRECTORY, 'tailwind.config.js')),
  ]);
  const { css } = await processor.process(await fs.readFile(inputPath), {
    from: inputPath,
  });
  return css;
}
