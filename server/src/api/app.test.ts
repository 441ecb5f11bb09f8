import { listingHeadersSchema } from '@disaster-warning/core';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { startProduct } from '../../test/product';

const product = await startProduct();
afterAll(product.close);

const registration = { installId: 'one', pushToken: null, areaCodes: [], minLevel: 1 };
const feedback = { category: 'bug', text: 'The map stays grey.', includeDevice: false, appVersion: '1', osVersion: null };

test.each([
  ['GET', '/warnings?codes=1011', undefined, 'codes.0'],
  ['GET', '/warnings', undefined, 'codes'],
  ['PUT', '/registration', { ...registration, minLevel: 5 }, 'minLevel'],
  ['PUT', '/registration', { ...registration, areaCodes: Array(9).fill('10115') }, 'areaCodes'],
  ['POST', '/current-location', { postalCode: null, cellLat: 52.531, cellLon: 13.38 }, 'cellLat'],
  ['POST', '/feedback', { ...feedback, text: 'Too short' }, 'text'],
])('%s %s with bad input gets a 400 that names the field', async (method, path, body, field) => {
  const answer = await product.send(method, path, body);
  expect([answer.status, await answer.json()]).toMatchObject([400, { field, message: expect.stringContaining(field) }]);
});

test('no value in any field makes a route fail', async () => {
  const calls = [
    ['PUT', '/registration', registration],
    ['POST', '/feedback', feedback],
    ['POST', '/current-location', { postalCode: null, cellLat: 52.53, cellLon: 13.38, have: [] }],
  ];
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...calls), fc.nat(), fc.jsonValue(), async ([method, path, body], pick, value) => {
      const fields = Object.keys(body);
      const answer = await product.send(method, path, { ...body, [fields[pick % fields.length]]: value });
      expect(answer.status, await answer.text()).toBeLessThan(500);
    }),
    { seed: 11, numRuns: 300 },
  );
});

test('a body past the limit is refused', async () => {
  expect((await product.send('POST', '/feedback', { ...feedback, text: 'x'.repeat(40_000) })).status).toBe(413);
});

test('a warning that the caller holds is named but not sent again, until it changes', async () => {
  const published = await product.publish({ postalCodes: ['20095'] });
  const [{ id, revision }] = await product.warnings('20095');
  expect(await product.get(`/warnings?codes=20095&have=${revision}`)).toEqual([{ id, revision, held: true }]);
  await product.publish({ ...published, msgType: 'update', text: 'Der Wind hat gedreht.' });
  expect(await product.get(`/warnings?codes=20095&have=${revision}`)).toMatchObject([{ id, text: 'Der Wind hat gedreht.' }]);
  await product.publish({ ...published, msgType: 'cancel' });
  expect((await product.send('GET', `/warnings/${id}`)).status).toBe(404);
});

test('a cell gets the warnings within 20 km, and the state of the feed', async () => {
  await product.publish({ postalCodes: ['14467'], headline: 'Potsdam' });
  await product.publish({ postalCodes: ['04109'], headline: 'Leipzig' });
  const answer = await product.send('POST', '/current-location', { postalCode: null, cellLat: 52.46, cellLon: 13.25 });
  expect((await answer.json()).map(({ headline }) => headline)).toEqual(['Potsdam']);
  expect(listingHeadersSchema.parse(Object.fromEntries(answer.headers))['feed-state']).toBe('off');
});

test('feedback sent twice is stored once, without device info unless allowed', async () => {
  for (const attempt of [1, 2]) await product.send('POST', '/feedback', { ...feedback, id: 'same', osVersion: `iOS ${attempt}` });
  const stored = await product.server.database.selectFrom('feedback').select('osVersion').where('id', '=', 'same').execute();
  expect(stored).toEqual([{ osVersion: null }]);
});

test('the OpenAPI document lists the routes', async () => {
  expect(Object.keys((await product.get('/openapi.json')).paths)).toEqual(expect.arrayContaining(['/warnings', '/registration']));
});

test('past the rate limit the answer is 503 with Retry-After', async () => {
  const limited = await startProduct({ RATE_LIMIT_PER_MINUTE: '1' });
  await limited.warnings('10115');
  const answer = await limited.send('GET', '/warnings?codes=10115');
  await limited.close();
  expect([answer.status, Number(answer.headers.get('retry-after')) > 0]).toEqual([503, true]);
});
