import { launchApp, renderApp } from './renderApp';
import { advanceTime } from './support/advanceTime';
import { createTestPhone } from './support/createTestPhone';

describe('launch', () => {
  it('opens the Map once onboarding is complete', async () => {
    const app = await renderApp();

    expect(app.getCurrentRoute()?.name).toBe('Map');
  });

  it('keeps the splash screen while stored state is being read', async () => {
    const phone = await createTestPhone();
    phone.fakes.storage.delayReads(/settings/);

    await launchApp(phone);

    expect(phone.fakes.system.isSplashScreenVisible()).toBe(true);
  });

  it('hides the splash screen when a slow read completes', async () => {
    const phone = await createTestPhone();
    const resumeReads = phone.fakes.storage.delayReads(/settings/);
    await launchApp(phone);

    resumeReads();
    await advanceTime();

    expect(phone.fakes.system.isSplashScreenVisible()).toBe(false);
  });
});
