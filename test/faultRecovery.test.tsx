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

    expect(screen.getByText('Cannot read some records')).toBeOnTheScreen();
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
    await screen.findByText('Changes not saved');
    removeFault();

    await pressButton(app, 'Try again');

    expect(screen.queryByText('Changes not saved')).not.toBeOnTheScreen();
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

describe('a slice whose copies are both corrupt', () => {
  async function renderCorruptSlices(sliceNames: string[]) {
    const phone = await createTestPhone({ storedState: createPersonalState() });
    for (const sliceName of sliceNames) {
      await phone.fakes.storage.setItem(`slice:${sliceName}`, '{');
      await phone.fakes.storage.setItem(`slice:${sliceName}:backup`, '{');
    }
    return launchApp(phone);
  }

  it('is named to the resident', async () => {
    await renderCorruptSlices(['family', 'watchAreas']);

    expect(screen.getByText('Re-enter your family contacts, saved places.')).toBeOnTheScreen();
  });

  it('is no longer named after Close', async () => {
    const app = await renderCorruptSlices(['family']);

    await pressButton(app, 'Close');

    expect(screen.queryByText(/was damaged/)).not.toBeOnTheScreen();
  });

  it('is named in onboarding when it held the settings', async () => {
    await renderCorruptSlices(['settings']);

    expect(screen.getByText('Re-enter your settings.')).toBeOnTheScreen();
  });

  it('is not named when it was only a cache', async () => {
    await renderCorruptSlices(['weather']);

    expect(screen.queryByText(/was damaged|Cannot read/)).not.toBeOnTheScreen();
  });
});

describe('LostNoticeCallout', () => {
  it('warns offline that a received notice cannot be read', async () => {
    await renderApp({
      device: { connectionType: 'none' },
      storedState: { notices: { receivedIds: ['lost-1'], readIds: [] } },
    });

    expect(await screen.findByText('Alerts may be out of date')).toBeOnTheScreen();
  });

  it('is absent offline while every notice can be read', async () => {
    await renderApp({ device: { connectionType: 'none' } });

    expect(screen.queryByText('Alerts may be out of date')).not.toBeOnTheScreen();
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

    await pressButton(app, 'Restart the app');
    await pressControl(app, 'tab', 'Safety');

    expect(screen.getByText('山田 花子')).toBeOnTheScreen();
  });
});
