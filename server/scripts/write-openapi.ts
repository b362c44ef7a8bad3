import { writeFile } from 'node:fs/promises';
import { routes } from '../src/routes.ts';

const document = routes.getOpenAPI31Document({
  openapi: '3.1.0',
  info: { title: 'Deskglow API', version: '1.0.0' },
});

await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`
);
