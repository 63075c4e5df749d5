import { screen } from '@testing-library/react-native';

import { renderTab } from '../support/controls';
import { submitNewContact } from '../support/safetyScreens';

describe('acceptance check 11: the phone number of a contact', () => {
  it('rejects "123" with a validation error', async () => {
    const app = await renderTab('Safety');

    await submitNewContact(app, '山田 花子', '123');

    expect(screen.getByRole('alert')).toHaveTextContent(/10 or 11 digits/);
    expect(app.store.getState().family.contacts).toEqual([]);
  });

  it('saves an 11-digit number', async () => {
    const app = await renderTab('Safety');

    await submitNewContact(app, '山田 花子', '09012345678');

    expect(screen.getByRole('button', { name: '山田 花子, Not checked yet' })).toBeOnTheScreen();
  });
});
