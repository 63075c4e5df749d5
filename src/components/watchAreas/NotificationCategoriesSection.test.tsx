import { render, screen, userEvent } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { AppProviders } from '@/components/common/AppProviders';

import { createTestStore } from '../../../test/createTestStore';
import { NotificationCategoriesSection } from './NotificationCategoriesSection';

async function renderSection() {
  const { services, store } = await createTestStore();
  render(
    <Provider store={store}>
      <AppProviders services={services}>
        <NotificationCategoriesSection />
      </AppProviders>
    </Provider>,
  );
  return store;
}

describe('NotificationCategoriesSection', () => {
  it('has all four categories on by default', async () => {
    await renderSection();

    expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(4);
  });

  it('switches off only the pressed category', async () => {
    const store = await renderSection();

    await userEvent.press(screen.getByRole('switch', { name: 'City news' }));

    expect(store.getState().settings.categories).toEqual({
      evacuation: true,
      weather: true,
      sediment_alert: true,
      general: false,
    });
  });

  it('warns when evacuation notices are switched off', async () => {
    await renderSection();

    await userEvent.press(screen.getByRole('switch', { name: 'Evacuation' }));

    expect(
      screen.getByText(/not be notified when the city tells you to evacuate/),
    ).toBeOnTheScreen();
  });
});
