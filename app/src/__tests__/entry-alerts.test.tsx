import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { expectRegistered, server, settle } from '../../test/fresh-phone';
import { flip, install, kill, moveTo, openTab, readingAt, receivePush, restart } from '../../test/phone';
import { system, tasks } from '../../test/system';
import '../location/background-tasks';

// About 1 km apart.
const OUTSIDE = [51.4712, 9.8];
const INSIDE = [51.4812, 9.8];
const area = {
  type: 'Polygon',
  coordinates: [
    [
      [9.795, 51.478],
      [9.805, 51.478],
      [9.805, 51.484],
      [9.795, 51.484],
      [9.795, 51.478],
    ],
  ],
};
const publish = () => server.publish({ level: 4, postalCodes: [], polygon: area });

async function standAt(position) {
  readingAt(...position);
  await install();
  await openTab('Places');
  await flip('Current location', true);
  await expectRegistered({ areaCodes: [expect.any(String)] });
  await settle();
}

test('check 7: entering a danger area alerts once, with no network and across a restart', async () => {
  await publish();
  await standAt(OUTSIDE);
  expect(system.rung).toEqual([]);
  await server.fail('drop');
  await moveTo(...INSIDE);
  await waitFor(() => expect(system.rung).toEqual([expect.stringMatching(/^Extreme/)]));
  await moveTo(...OUTSIDE);
  await moveTo(...INSIDE);
  await restart();
  await screen.findByText('Extreme');
  await settle();
  expect(system.rung).toHaveLength(1);
});

test('the background task alone alerts once for two fixes at the same moment', async () => {
  await publish();
  await standAt(OUTSIDE);
  expect(system.geofences.map(({ notifyOnEnter }) => notifyOnEnter)).toEqual([false, true]);
  await kill();
  await server.fail('drop');
  const data = { locations: [readingAt(...INSIDE)] };
  await Promise.all([tasks['location-updates']({ data }), tasks.geofences({})]);
  expect(system.rung).toHaveLength(1);
});

test('someone pushed while inside the area does not hear it twice', async () => {
  await standAt(INSIDE);
  await kill();
  await publish();
  await receivePush(server);
  await restart();
  await screen.findByText('Extreme');
  await settle();
  expect(system.rung).toHaveLength(1);
});

test('no request holds an exact position, or a position beside the installId', async () => {
  await standAt(OUTSIDE);
  await moveTo(...INSIDE);
  await settle();
  const requests = (await server.get('requests')).map((request) => JSON.stringify(request));
  const withPosition = requests.filter((request) => request.includes('cellLat'));
  expect(withPosition.length).toBeGreaterThanOrEqual(2);
  expect(withPosition.join()).not.toContain((await server.registration()).installId);
  expect(requests.join()).not.toMatch(/51\.\d{3}/);
  await flip('Current location', false);
  await expectRegistered({ areaCodes: [] });
  expect(system.geofences).toEqual([]);
});
