import { createPoint } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';

const mockRecordRender = jest.fn();

function mockAddProfiler(Component, getProfilerId) {
  const React = jest.requireActual('react');
  return function ProfiledComponent(props) {
    return (
      <React.Profiler id={getProfilerId(props)} onRender={(id) => mockRecordRender(id)}>
        <Component {...props} />
      </React.Profiler>
    );
  };
}

jest.mock('@/components/nearby/NearbyList', () => {
  const { NearbyList } = jest.requireActual('@/components/nearby/NearbyList');
  return { NearbyList: mockAddProfiler(NearbyList, () => 'nearbyList') };
});

jest.mock('react-native-maps', () => {
  const maps = jest.requireActual('react-native-maps');
  return {
    __esModule: true,
    ...maps,
    Marker: mockAddProfiler(maps.Marker, ({ identifier }) => identifier),
  };
});

async function listRendersAfterMove(distanceM) {
  const app = await renderApp();
  mockRecordRender.mockClear();
  await app.updateDevice({ position: createPoint(distanceM) });
  return [...new Set(mockRecordRender.mock.calls.flat())];
}

describe('a position update on the Map', () => {
  it('renders the position marker, but neither the list nor a pin, under 50 m', async () => {
    expect(await listRendersAfterMove(49)).toEqual(['position']);
  });

  it('renders the list after 50 m', async () => {
    expect(await listRendersAfterMove(51)).toContain('nearbyList');
  });
});
