import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { getFacilityRow, listFacilityRowNames } from '../../../test/support/facilityRows';

async function searchOffline(query) {
  const app = await renderApp({ device: { connectionType: 'none' } });
  await app.user.press(screen.getByRole('button', { name: 'Search facilities' }));
  await app.user.paste(screen.getByLabelText('Name or address'), query);
  return app;
}

describe('facility search', () => {
  it.each([
    ['公園', ['中央公園']],
    ['ユウビン', ['本町郵便局']],
    ['higashi', ['東小学校']],
    ['本町', ['本町郵便局', '中央公園']],
  ])('finds %s offline', async (query, expectedNames) => {
    await searchOffline(query);

    expect(listFacilityRowNames()).toEqual(expectedNames);
  });

  it('says when nothing matches', async () => {
    await searchOffline('水族館');

    expect(screen.getByRole('heading', { name: 'No facilities found' })).toBeOnTheScreen();
  });

  it('opens the detail of a result', async () => {
    const app = await searchOffline('公園');

    await app.user.press(getFacilityRow('中央公園'));

    expect(app.getCurrentRoute()).toMatchObject({
      name: 'FacilityDetail',
      params: { facilityId: 'site-1' },
    });
  });
});
