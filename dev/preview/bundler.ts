import { getDefaultConfig, mergeConfig } from '@react-native/metro-config';
import express, { type RequestHandler } from 'express';
import { createConnectMiddleware, runBuild } from 'metro';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { compileStyles } from '../harness/compileStyles';
import { OUTPUT_DIRECTORY, PROJECT_DIRECTORY } from '../harness/paths';

const ENTRY_PATH = 'dev/preview/index';
const BUNDLE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'preview');

function createMetroConfig() {
  return mergeConfig(getDefaultConfig(PROJECT_DIRECTORY), {
    maxWorkers: Math.min(2, os.availableParallelism()),
    reporter: { update: () => undefined },
    resolver: {
      platforms: ['web'],
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: ['browser'],
      blockList: [
        new RegExp(`^${PROJECT_DIRECTORY}/(server|android|ios|\\.dev)/`),
      ],
      // The only rule selects the renderer. Device fakes come from the entry point.
      resolveRequest: (context, moduleName, platform) =>
        context.resolveRequest(
          { ...context, preferNativePlatform: false },
          moduleName === 'react-native' ? 'react-native-web' : moduleName,
          platform,
        ),
    },
    serializer: { getModulesRunBeforeMainModule: () => [] },
    transformer: {
      assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
      // A relative specifier keeps the transform cache valid across checkouts.
      asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
    },
  });
}

/** Builds the preview once and returns a handler that serves it. */
export async function buildStaticPreview(): Promise<RequestHandler> {
  const { code } = await runBuild(createMetroConfig(), {
    entry: `${ENTRY_PATH}.tsx`,
    platform: 'web',
    minify: false,
  });
  await fs.mkdir(BUNDLE_DIRECTORY, { recursive: true });
  await fs.writeFile(path.join(BUNDLE_DIRECTORY, 'bundle.js'), code);
  await fs.writeFile(
    path.join(BUNDLE_DIRECTORY, 'styles.css'),
    await compileStyles('web'),
  );
  return express.static(BUNDLE_DIRECTORY);
}

/** Returns a handler that rebuilds the changed files on each page load. */
export async function startLivePreview(): Promise<RequestHandler> {
  const metro = await createConnectMiddleware(createMetroConfig(), {
    watch: true,
  });
  return express
    .Router()
    .get('/styles.css', async (_request, response) => {
      response.type('css').send(await compileStyles('web'));
    })
    .get('/bundle.js', (request, response, next) => {
      request.url = `/${ENTRY_PATH}.bundle?platform=web&dev=true`;
      (metro.middleware as RequestHandler)(request, response, next);
    });
}
