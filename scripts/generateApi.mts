import { mkdir, readFile, writeFile } from 'node:fs/promises';
import generateTypes, { astToString } from 'openapi-typescript';

interface PropertySchema {
  maxLength?: number;
  maxItems?: number;
  maximum?: number;
}

interface OpenApiDocument {
  components: { schemas: Record<string, { properties?: Record<string, PropertySchema> }> };
}

const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';
const documentUrl = new URL('../server/openapi.json', import.meta.url);
const outputDirectory = new URL('../src/api/generated/', import.meta.url);

/** The upper limit of each field, so that forms enforce the server's own numbers. */
function collectLimits({ components }: OpenApiDocument): Record<string, Record<string, number>> {
  const limits: Record<string, Record<string, number>> = {};
  for (const [schemaName, { properties = {} }] of Object.entries(components.schemas)) {
    for (const [fieldName, { maxLength, maxItems, maximum }] of Object.entries(properties)) {
      const limit = maxLength ?? maxItems ?? maximum;
      if (limit !== undefined) (limits[schemaName] ??= {})[fieldName] = limit;
    }
  }
  return limits;
}

const limits = collectLimits(JSON.parse(await readFile(documentUrl, 'utf8')) as OpenApiDocument);
const types = astToString(await generateTypes(documentUrl, { defaultNonNullable: false }));

await mkdir(outputDirectory, { recursive: true });
await writeFile(new URL('schema.ts', outputDirectory), HEADER + types);
await writeFile(
  new URL('limits.ts', outputDirectory),
  `${HEADER}export const limits = ${JSON.stringify(limits, null, 2)};\n`
);
