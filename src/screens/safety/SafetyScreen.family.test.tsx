import { screen } from '@testing-library/react-native';

import { createContact, createContacts, createPersonalState } from '../../../test/factories/safety';
import { fillField, pressButton, pressControl, renderTab } from '../../../test/support/controls';
import { submitNewContact } from '../../../test/support/safetyScreens';

function renderFamily(options = {}) {
  return renderTab('Safety', { storedState: createPersonalState(), ...options });
}

async function renderContactDetail() {
  const app = await renderFamily();
  await pressButton(app, '山田 花子, 母, Safe, Checked 13:40');
  return app;
}

describe('a contact in the English UI', () => {
  function renderContact(overrides) {
    const family = { contacts: [createContact(overrides)], checkLogs: [] };
    return renderFamily({ storedState: { family } });
  }

  it('does not mark a Latin name as Japanese', async () => {
    await renderContact({ name: 'John Smith' });

    expect(screen.getByText('John Smith')).not.toHaveProp('accessibilityLanguage', 'ja');
  });

  it('marks a Japanese relationship as Japanese', async () => {
    await renderContact({ relation: '母' });

    expect(screen.getByText('母')).toHaveProp('accessibilityLanguage', 'ja');
  });
});

describe('checking on a contact', () => {
  it.each([
    ['tel:09012345678', ['Call 山田 花子']],
    ['sms:09012345678', ['Send an SMS to 山田 花子']],
    ['https://www.web171.jp/', [/^Check on message board/, 'Open web171']],
    ['tel:171', [/^Check on message board/, 'Listen on 171']],
  ])('offers the check-log form after opening %s', async (expectedUrl, buttonNames) => {
    const app = await renderFamily();

    for (const name of buttonNames) await pressButton(app, name);

    expect(app.fakes.links.openedUrls).toEqual([expectedUrl]);
    expect(app.getCurrentRoute()).toMatchObject({
      name: 'CheckLogForm',
      params: { contactId: 'contact-1' },
    });
  });

  it('copies the number for the message board and says so', async () => {
    const app = await renderFamily();

    await pressButton(app, /^Check on message board/);

    expect(app.fakes.share.copiedTexts).toEqual(['09012345678']);
    expect(screen.getByText(/^090-1234-5678 has been copied/)).toBeOnTheScreen();
  });

  it('shows the number, and no form, on a device without SMS', async () => {
    const app = await renderFamily({ device: { canOpenLinks: false } });

    await pressButton(app, /^Send an SMS/);

    expect(screen.getByText(/Text 09012345678 from a phone/)).toBeOnTheScreen();
    expect(app.getCurrentRoute()?.name).toBe('Safety');
  });

  it('shows the latest result on the contact', async () => {
    const app = await renderFamily();
    await pressButton(app, 'Call 山田 花子');

    await pressControl(app, 'radio', 'No answer');
    await pressButton(app, 'Save');

    expect(
      screen.getByRole('button', { name: '山田 花子, 母, No answer, Checked 14:20' }),
    ).toBeOnTheScreen();
  });

  it('records nothing after Not now', async () => {
    const app = await renderFamily();
    await pressButton(app, 'Call 山田 花子');

    await pressButton(app, 'Not now');

    expect(
      screen.getByRole('button', { name: '山田 花子, 母, Safe, Checked 13:40' }),
    ).toBeOnTheScreen();
  });
});

describe('the contact detail', () => {
  it('lists a new entry with its note', async () => {
    const app = await renderContactDetail();
    await pressButton(app, 'Record the result');

    await pressControl(app, 'radio', 'Evacuated');
    await fillField(app, 'Note (optional)', 'At the gym');
    await pressButton(app, 'Save');

    expect(screen.getByText('At the gym')).toBeOnTheScreen();
  });

  it('deletes an entry after confirmation', async () => {
    const app = await renderContactDetail();

    await pressButton(app, /^Delete the record/);
    await pressButton(app, 'Delete');

    expect(screen.getByText('No checks yet')).toBeOnTheScreen();
  });

  it('shows an edited phone number', async () => {
    const app = await renderContactDetail();
    await pressButton(app, 'Edit contact');

    await fillField(app, 'Phone number', '+81 80 1111 2222');
    await pressButton(app, 'Save');

    expect(screen.getByText('080-1111-2222')).toBeOnTheScreen();
  });

  it('returns to the list after the contact is deleted', async () => {
    const app = await renderContactDetail();
    await pressButton(app, 'Edit contact');

    await pressButton(app, 'Delete this contact');
    await pressButton(app, 'Delete');

    expect(app.getCurrentRoute().name).toBe('Safety');
    expect(screen.getByText('No family added yet')).toBeOnTheScreen();
  });

  it('deletes a contact with unsaved edits without asking to discard them', async () => {
    const app = await renderContactDetail();
    await pressButton(app, 'Edit contact');
    await fillField(app, 'Name', 'Hanako');

    await pressButton(app, 'Delete this contact');
    await pressButton(app, 'Delete');

    expect(app.getCurrentRoute().name).toBe('Safety');
  });
});

describe('the contact form', () => {
  it('leaves full-width input as typed', async () => {
    const app = await renderFamily();

    await submitNewContact(app, '', '０９０ー１２３４ー５６７８');

    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('０９０ー１２３４ー５６７８');
  });

  it('stays open with its input after a failed write', async () => {
    const app = await renderFamily();
    app.fakes.storage.failWrites(/family/);

    await submitNewContact(app, '山田 太郎', '08011112222');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('山田 太郎');
  });

  it('asks before it discards input', async () => {
    const app = await renderFamily();
    await pressButton(app, 'Add a contact');
    await fillField(app, 'Name', '山田');

    await pressButton(app, 'Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('is not offered with 20 contacts', async () => {
    await renderFamily({
      storedState: { family: { contacts: createContacts(20), checkLogs: [] } },
    });

    expect(screen.queryByLabelText('Add a contact')).not.toBeOnTheScreen();
    expect(screen.getByText(/^You can save up to 20 contacts/)).toBeOnTheScreen();
  });
});
