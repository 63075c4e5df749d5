import { screen } from '@testing-library/react-native';

import { createPersonalState } from './factories/safety';
import { launchApp, renderApp } from './renderApp';
import { pressButton, pressControl, renderTab } from './support/controls';
import { createTestPhone } from './support/createTestPhone';

describe('StorageFaultCallout', () => {
  async function renderUnreadableContacts() {
    const phone = await createTestPhone({ storedState: createPersonalState() });
    const removeFault = phone.fakes.storage.failReads(/family/);
    const app = await launchApp(phone);
    await pressControl(app, 'tab', 'Safety');
    return { app, removeFault };
  }

  it('reports a failed read in place of an empty contact list', async () => {
    await renderUnreadableContacts();

    expect(screen.getByText(/^Some saved records could not be read/)).toBeOnTheScreen();
    expect(screen.queryByText('No family added yet')).not.toBeOnTheScreen();
  });

  it('brings the contacts back with Try again', async () => {
    const { app, removeFault } = await renderUnreadableContacts();
    removeFault();

    await pressButton(app, 'Try again');

    expect(screen.getByText('山田 花子')).toBeOnTheScreen();
  });

  it('disappears once a failed write has been repeated', async () => {
    const app = await renderTab('Settings');
    const removeFault = app.fakes.storage.failWrites(/settings/);
    await pressControl(app, 'switch', 'Weather');
    await screen.findByText(/^Your latest changes could not be saved/);
    removeFault();

    await pressButton(app, 'Try again');

    expect(screen.queryByText(/^Your latest changes could not be saved/)).not.toBeOnTheScreen();
  });

  it('leads from onboarding back to the offline Map when the settings can be read again', async () => {
    const phone = await createTestPhone({ device: { connectionType: 'none' } });
    const removeFault = phone.fakes.storage.failReads(/settings/);
    const app = await launchApp(phone);
    removeFault();

    await pressButton(app, 'Try again');

    expect(await screen.findByText('東小学校')).toBeOnTheScreen();
  });
});

describe('the crash screen', () => {
  async function renderCrashedApp() {
    const app = await renderApp({ storedState: createPersonalState() });
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(app.fakes.system, 'getAppVersion').mockImplementation(() => {
      throw new Error('injected render failure');
    });
    await app.openScreen('About');
    return app;
  }

  it('replaces a screen that throws', async () => {
    await renderCrashedApp();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('restarts with the contacts intact', async () => {
    const app = await renderCrashedApp();

    await pressButton(app, 'Restart');
    await pressControl(app, 'tab', 'Safety');

    expect(screen.getByText('山田 花子')).toBeOnTheScreen();
  });
});
