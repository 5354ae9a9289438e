import { readFileSync } from 'node:fs';
import { ERROR_STATUS } from '@gold-shop/core/api/errors';
import { expect, test } from 'vitest';
import { describeApi, DOCUMENT_FILE } from './document';

const text = await describeApi();
const { paths, components } = JSON.parse(text);
const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    name: `${method.toUpperCase()} ${path}`,
    ...operation,
  })),
);

test('docs/openapi.json is current: `npm run docs:api` rewrites it', () => {
  expect(JSON.parse(readFileSync(DOCUMENT_FILE, 'utf8'))).toEqual(JSON.parse(text));
});

test('every route has a summary, a reply and the error shape, and every reference resolves', () => {
  for (const { name, summary, responses } of operations) {
    expect(summary, name).toMatch(/\w/);
    expect(Object.keys(responses).join(), name).toMatch(/^(101|[23]\d\d)(,503)?,default$/);
  }
  for (const [, name] of text.matchAll(/#\/components\/schemas\/(\w+)/g)) {
    expect(components.schemas).toHaveProperty(name);
  }
});

test('docs/api.md lists exactly the routes that exist, and every error code', () => {
  const page = readFileSync(new URL('api.md', DOCUMENT_FILE), 'utf8');
  const listed = [...page.split('## Routes')[1].matchAll(/`([A-Z, ]+) (\/\S*)`/g)].flatMap(
    ([, methods, path]) => methods.split(', ').map((method) => `${method} ${path}`),
  );
  expect(listed.sort()).toEqual(operations.map(({ name }) => name).sort());
  for (const [code, status] of Object.entries(ERROR_STATUS)) {
    expect(page).toMatch(new RegExp(`^\\| ${status} .*\`${code}\``, 'm'));
  }
});
