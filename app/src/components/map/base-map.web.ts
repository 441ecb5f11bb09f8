import type { Shape } from '@disaster-warning/core';
import * as L from 'leaflet';
import { cities, states } from '../../../generated/basemap.json';
import type { Theme } from '../../theme/theme';

const MAX_NAMES = 12;
const NAME_GAP_PX = 70;

/** State outlines and the largest towns in view, so that no tile host is needed. */
export function drawBaseMap(map: L.Map, theme: Theme) {
  for (const state of states as Shape[]) {
    L.geoJSON(state, {
      interactive: false,
      style: { color: theme.border, weight: 1.5, fillColor: theme.card, fillOpacity: 1 },
    }).addTo(map);
  }
  const names = L.layerGroup().addTo(map);
  map.on('moveend', () => {
    names.clearLayers();
    const taken: L.Point[] = [];
    for (const { name, lat, lon } of cities.filter((city) => map.getBounds().contains([city.lat, city.lon]))) {
      const at = map.latLngToContainerPoint([lat, lon]);
      if (taken.length >= MAX_NAMES || taken.some((other) => other.distanceTo(at) < NAME_GAP_PX)) continue;
      taken.push(at);
      const html = Object.assign(document.createElement('div'), { textContent: name });
      Object.assign(html.style, { font: '11px regular', color: theme.muted, textAlign: 'center' });
      L.marker([lat, lon], {
        icon: L.divIcon({ html, className: '', iconSize: [120, 14] }),
        interactive: false,
        keyboard: false,
      }).addTo(names);
    }
  });
}
