import { writeFile } from 'node:fs/promises';
import { renderOpenApiDocument } from './openapi-document.js';

await writeFile(new URL('../openapi.json', import.meta.url), renderOpenApiDocument());
