import { readFileSync } from 'node:fs';
import { Router } from 'express';
import helmet from 'helmet';
import Mustache from 'mustache';

const PAGE_TITLES = {
  privacy: 'Privacy policy',
  terms: 'Terms of use',
  'delete-account': 'Delete your account',
};

function readTemplate(name) {
  return readFileSync(new URL(`../pages/${name}.html`, import.meta.url), 'utf8');
}

export function createPagesRouter(operator) {
  const layout = readTemplate('layout');
  const router = Router();
  for (const [name, title] of Object.entries(PAGE_TITLES)) {
    const html = Mustache.render(layout, { title, operator }, { content: readTemplate(name) });
    router.get(`/${name}`, helmet(), (_request, response) => response.send(html));
  }
  return router;
}
