import type { Geography } from '../areas/geography';
import type { Poller } from '../feeds/poller';
import type { Announcer } from '../push/announcer';
import type { Catalog } from '../warnings/catalog';
import type { Api } from './app';

export function healthRoutes(api: Api, parts: { poller: Poller; geography: Geography; catalog: Catalog; announcer: Announcer }) {
  api.get('/health', async () => ({
    feed: parts.poller.status(),
    outlines: parts.geography.source,
    activeWarnings: parts.catalog.active().length,
    push: await parts.announcer.status(),
  }));
}
