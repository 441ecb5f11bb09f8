import { createApi } from './api/app';
import { feedbackRoutes } from './api/feedback';
import { healthRoutes } from './api/health';
import { listingRoutes } from './api/listings';
import { postalCodeRoutes } from './api/postal-codes';
import { publishRoutes } from './api/publish';
import { registrationRoutes } from './api/registration';
import { streamRoutes } from './api/stream';
import { openGeography } from './areas/geography';
import { SetupError } from './errors';
import { startPoller } from './feeds/poller';
import { createLog } from './log';
import { startAnnouncer } from './push/announcer';
import type { Settings } from './settings';
import { openDatabase } from './storage/database';
import { startRetention } from './storage/retention';
import { openCatalog } from './warnings/catalog';
import { createFollower } from './warnings/follower';

export type Server = Awaited<ReturnType<typeof buildServer>>;

/** Puts the parts together in the order that a warning travels, last first. It does not listen yet. */
export async function buildServer(settings: Settings, { inMemory = false } = {}) {
  const log = createLog(settings);
  const database = await openDatabase(inMemory ? ':memory:' : settings.DATA_DIR);
  const stopRetention = startRetention(database, log);
  const geography = openGeography({ settings });
  const catalog = await openCatalog({ database });
  const announcer = startAnnouncer({ settings, database, geography, catalog, log });
  const follower = createFollower({ database, geography, catalog });
  const poller = startPoller({ settings, follower, log });
  const parts = { settings, log, database, geography, catalog, announcer, follower, poller };

  const api = await createApi(parts);
  const routes = [listingRoutes, postalCodeRoutes, registrationRoutes, streamRoutes, publishRoutes, feedbackRoutes, healthRoutes];
  for (const addRoutes of routes) addRoutes(api, parts);

  return {
    ...parts,
    api,
    /** Resolves to the server's address. */
    listen: () =>
      api.listen({ host: settings.HOST, port: settings.PORT }).catch((error: NodeJS.ErrnoException) => {
        if (!error.syscall) throw error;
        const cause = error.code === 'EADDRINUSE' ? 'the port is taken; set PORT to another' : error.message;
        throw new SetupError(`Cannot listen on ${settings.HOST}:${settings.PORT}: ${cause}`);
      }),
    async close() {
      stopRetention();
      for (const part of [api, poller, announcer]) await part.close();
      await database.destroy();
    },
  };
}
