// Writes server/openapi.json from the handlers, then the app's types and text limits from it.
// With --check it writes nothing and fails if a file is stale.
// With --types-only it reads the existing server/openapi.json and does not build the server.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import openapiTS, { astToString } from 'openapi-typescript';
import { buildServer, SERVER_BINARY_PATH } from '../harness/buildServer';
import { PROJECT_DIRECTORY } from '../harness/paths';
import { runScript } from './runScript';

const DOCUMENT_PATH = 'server/openapi.json';
const HEADER = `// Generated from ${DOCUMENT_PATH} by \`npm run generate:api\`. Do not edit.\n\n`;

interface OpenApiDocument {
  components: {
    schemas: Record<
      string,
      { type?: string; minLength?: number; maxLength?: number }
    >;
  };
}

function readProjectFile(relativePath: string): string {
  return fs.readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

function exportDocument(): string {
  buildServer();
  return execFileSync(SERVER_BINARY_PATH, ['openapi'], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

function renderTextLimits(document: OpenApiDocument): string {
  const lines = Object.entries(document.components.schemas)
    .filter(
      ([, schema]) =>
        schema.type === 'string' && schema.maxLength !== undefined,
    )
    .map(
      ([name, { minLength = 0, maxLength }]) =>
        `  ${name}: { minLength: ${minLength}, maxLength: ${maxLength} },\n`,
    );
  return `export const TEXT_LIMITS = {\n${lines.join('')}} as const;\n`;
}

runScript(async () => {
  const { values: flags } = parseArgs({
    options: { check: { type: 'boolean' }, 'types-only': { type: 'boolean' } },
  });
  const documentJson = flags['types-only']
    ? readProjectFile(DOCUMENT_PATH)
    : exportDocument();
  const schemaAst = await openapiTS(documentJson, {
    defaultNonNullable: false,
  });
  const contentByPath = {
    [DOCUMENT_PATH]: documentJson,
    'src/shared/api/schema.generated.ts': HEADER + astToString(schemaAst),
    'src/shared/api/textLimits.generated.ts':
      HEADER + renderTextLimits(JSON.parse(documentJson)),
  };

  for (const [relativePath, content] of Object.entries(contentByPath)) {
    if (!flags.check) {
      fs.writeFileSync(path.join(PROJECT_DIRECTORY, relativePath), content);
    } else if (readProjectFile(relativePath) !== content) {
      throw new Error(
        `${relativePath} is stale. Run \`npm run generate:api\`.`,
      );
    }
  }
});
