import { mkdir, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { dereference } from '@apidevtools/json-schema-ref-parser';
import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';

const specificationUrl = new URL('../server/openapi.json', import.meta.url);
const outputDirectory = new URL('../app/src/services/api/generated/', import.meta.url);

const types = astToString(await generateTypes(specificationUrl));
const { components } = await dereference(fileURLToPath(specificationUrl));

await mkdir(outputDirectory, { recursive: true });
await writeFile(new URL('types.d.ts', outputDirectory), COMMENT_HEADER + types);
await writeFile(
  new URL('schemas.json', outputDirectory),
  `${JSON.stringify(components.schemas, null, 2)}\n`,
);
