import { resetUserState } from '@/redux/storedReducer';

import {
  mapSlice,
  markPoint,
  setSheetView,
  showFacilitiesForHazard,
  toggleFacilityType,
  toggleHazardType,
} from './mapSlice';

const POINT = { lat: 34.42, lon: 138.03 };

function reduceActions(...actions) {
  return actions.reduce(mapSlice.reducer, mapSlice.getInitialState());
}

describe('mapSlice', () => {
  it('selects one hazard at a time', () => {
    expect(
      reduceActions(toggleHazardType('flood'), toggleHazardType('fire')).filter.hazardType,
    ).toBe('fire');
  });

  it('clears the hazard when its chip is pressed again', () => {
    expect(
      reduceActions(toggleHazardType('flood'), toggleHazardType('flood')).filter.hazardType,
    ).toBeNull();
  });

  it('shows the facilities for a hazard whatever the sheet showed before', () => {
    const state = reduceActions(
      toggleFacilityType('shelter'),
      setSheetView({ kind: 'favourites' }),
      showFacilitiesForHazard({ hazardType: 'flood', point: POINT }),
    );

    expect(state).toMatchObject({
      filter: { types: ['shelter', 'emergency_shelter', 'aed'], hazardType: 'flood' },
      sheetView: { kind: 'nearby' },
      markedPoint: POINT,
      camera: { center: POINT },
    });
  });

  it('forgets the marked point when all data is deleted', () => {
    expect(reduceActions(markPoint(POINT), resetUserState()).markedPoint).toBeNull();
  });
});
