import { screen } from '@testing-library/react-native';

import { createNotice } from '../factories';
import { createPersonalState } from '../factories/safety';
import { renderApp } from '../renderApp';
import { completeOnboarding } from '../support/completeOnboarding';
import { pressButton, pressControl } from '../support/controls';
import { openNoticesTab } from '../support/noticeScreens';
import { confirmDeleteAllData } from '../support/safetyScreens';

async function deleteAndRelaunch() {
  const app = await renderApp({
    storedState: createPersonalState(),
    storedNotices: [createNotice()],
  });
  await confirmDeleteAllData(app);
  return app.relaunchApp();
}

describe('acceptance check 12: Delete all data', () => {
  it('shows onboarding on the next launch', async () => {
    await deleteAndRelaunch();

    expect(screen.getByRole('progressbar', { name: 'Step 1 of 4' })).toBeOnTheScreen();
  });

  it('leaves Safety empty', async () => {
    const app = await deleteAndRelaunch();
    await completeOnboarding(app);

    await pressControl(app, 'tab', 'Safety');

    expect(screen.getByText('No family added yet')).toBeOnTheScreen();
    expect(screen.queryByText(/^Last saved/)).not.toBeOnTheScreen();
  });

  it('leaves Notices empty', async () => {
    const app = await deleteAndRelaunch();
    await completeOnboarding(app);

    await openNoticesTab(app);

    expect(screen.getByText('No notices')).toBeOnTheScreen();
  });

  it('leaves Favourites empty', async () => {
    const app = await deleteAndRelaunch();
    await completeOnboarding(app);

    await pressButton(app, 'Favourites');

    expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  });
});
