import {
  currentLocationSchema,
  isWithin,
  languageSchema,
  listingSchema,
  NEARBY_M,
  warningIdSchema,
  warningSchema,
  warningsQuerySchema,
  type Language,
  type Listing,
  type ListingHeaders,
} from '@disaster-warning/core';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Geography } from '../areas/geography';
import { Refusal } from '../errors';
import type { Poller } from '../feeds/poller';
import type { ActiveWarning, Catalog } from '../warnings/catalog';
import type { Api } from './app';
import { sendCompressed } from './compressed';

// The caller stands up to 700 m from the middle of its cell.
const NEARBY_REACH_M = NEARBY_M + 1000;

const codeSets = new WeakMap<ActiveWarning, Set<string>>();

function touchesAny(warning: ActiveWarning, codes: string[]) {
  const touched = codeSets.get(warning) ?? new Set([...warning.touchedCodes, ...warning.versions.de.postalCodes]);
  codeSets.set(warning, touched);
  return codes.some((code) => touched.has(code));
}

/** The routes that list active warnings. They store nothing about the caller. */
export function listingRoutes(
  api: Api,
  { catalog, geography, poller }: { catalog: Catalog; geography: Geography; poller: Poller },
) {
  function answer(reply: FastifyReply, warnings: ActiveWarning[], { lang, have }: { lang: Language; have: string[] }) {
    const held = new Set(have);
    const listing: Listing = warnings
      .map(({ versions }) => versions[lang])
      .map((warning) => (held.has(warning.revision) ? { id: warning.id, revision: warning.revision, held: true } : warning));
    const { state, lastSuccessAt } = poller.status();
    const headers: ListingHeaders = {
      'feed-state': state,
      'outlines-version': geography.version,
      ...(lastSuccessAt && { 'feed-updated-at': lastSuccessAt }),
    };
    reply.headers({ ...headers, 'cache-control': 'no-store' });
    return sendCompressed(reply, `[${listing.map((entry) => entry.revision + ('held' in entry ? '!' : ''))}]`, () => listing);
  }

  const response = { 200: listingSchema };

  api.get('/warnings', { schema: { querystring: warningsQuerySchema, response } }, ({ query }, reply) => {
    const codes = query.codes.map(geography.currentCode);
    const warnings = catalog.active().filter((warning) => touchesAny(warning, codes));
    return answer(reply, warnings, query);
  });

  api.post('/current-location', { schema: { body: currentLocationSchema, response } }, ({ body }, reply) => {
    const cell = { lat: body.cellLat, lon: body.cellLon };
    const ownCode = body.postalCode ? [body.postalCode] : [];
    const codesNear = new Set(geography.codesNear(cell, NEARBY_REACH_M));
    const warnings = catalog.active().filter((warning) => {
      const { polygon, namedCodes } = warning.versions.de;
      return (
        touchesAny(warning, ownCode) ||
        namedCodes.some((code) => codesNear.has(code)) ||
        (polygon !== null && isWithin(polygon, cell, NEARBY_REACH_M))
      );
    });
    return answer(reply, warnings, body);
  });

  const one = { params: z.object({ id: warningIdSchema }), querystring: z.object({ lang: languageSchema }) };
  api.get('/warnings/:id', { schema: { ...one, response: { 200: warningSchema } } }, ({ params, query }, reply) => {
    const warning = catalog.find(params.id);
    if (!warning) throw new Refusal('not-found', 'This warning has ended');
    reply.header('cache-control', 'no-store');
    return warning.versions[query.lang];
  });
}
