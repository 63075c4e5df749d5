import { screen } from '@testing-library/react-native';

import { ArLabelRow } from '@/components/ar/ArLabelRow';
import { CompassDial } from '@/components/compass/CompassDial';

import { renderGuidanceScreen, updateDeviceAndRefresh } from '../../../test/support/guidance';

const mockRecordRender = jest.fn();

jest.mock('@/navigation/AppNavigator', () => {
  const { Profiler } = jest.requireActual('react');
  const { AppNavigator } = jest.requireActual('@/navigation/AppNavigator');
  return {
    AppNavigator: (props) => (
      <Profiler id="screens" onRender={() => mockRecordRender()}>
        <AppNavigator {...props} />
      </Profiler>
    ),
  };
});

describe.each([
  ['Compass', CompassDial],
  ['Ar', ArLabelRow],
])('heading samples on %s', (screenName, AnimatedComponent) => {
  it('move the shared value and render nothing', async () => {
    const app = await renderGuidanceScreen(screenName);
    mockRecordRender.mockClear();

    for (const magneticHeadingDeg of [3, 6, 9, 12]) {
      await updateDeviceAndRefresh(app, { magneticHeadingDeg });
    }

    expect(screen.UNSAFE_getByType(AnimatedComponent).props.headingDeg.get()).toBeCloseTo(12);
    expect(mockRecordRender).not.toHaveBeenCalled();
  });

  it('are followed by a render when the turn changes the text', async () => {
    const app = await renderGuidanceScreen(screenName);
    mockRecordRender.mockClear();

    await updateDeviceAndRefresh(app, { magneticHeadingDeg: 90 });

    expect(mockRecordRender).toHaveBeenCalled();
  });
});
