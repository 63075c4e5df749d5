import { screen } from '@testing-library/react-native';

import { pressButton, renderTab } from '../support/controls';
import { fillStatusForm } from '../support/safetyScreens';

async function saveMessage(message) {
  const app = await renderTab('Safety');
  await fillStatusForm(app, 'Safe', message);
  await pressButton(app, 'Save');
  return app;
}

describe('acceptance check 10: the length of a status message', () => {
  it('blocks the save at 101 characters with a length error', async () => {
    const app = await saveMessage('あ'.repeat(101));

    expect(screen.getByRole('alert')).toHaveTextContent('Use 100 characters or fewer.');
    expect(app.store.getState().safetyStatuses.records).toEqual([]);
  });

  it('saves at 100 characters and shows the record in the history', async () => {
    const app = await saveMessage('あ'.repeat(100));

    await pressButton(app, 'History');

    expect(screen.getByText('あ'.repeat(100))).toBeOnTheScreen();
  });
});
