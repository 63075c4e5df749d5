import { createTestStore } from '../../../test/createTestStore';
import { createCheckLog, createContact, createContacts } from '../../../test/factories/safety';
import { deleteContact, saveContact } from './familyThunks';

function createFullStore() {
  const checkLogs = [createCheckLog(), createCheckLog({ id: 'check-2', contactId: 'contact-2' })];
  return createTestStore({ storedState: { family: { contacts: createContacts(20), checkLogs } } });
}

describe('saveContact', () => {
  it('rejects a 21st contact', async () => {
    const { store } = await createFullStore();

    await expect(store.dispatch(saveContact(createContact({ id: 'contact-21' })))).rejects.toThrow(
      'the limit is 20',
    );
  });

  it('edits a contact of a full list', async () => {
    const { store } = await createFullStore();

    await store.dispatch(saveContact(createContact({ id: 'contact-2', name: '太郎' })));

    expect(store.getState().family.contacts[1].name).toBe('太郎');
  });
});

describe('deleteContact', () => {
  it('deletes the check logs of that contact only', async () => {
    const { store } = await createFullStore();

    await store.dispatch(deleteContact('contact-1'));

    expect(store.getState().family.checkLogs).toMatchObject([{ id: 'check-2' }]);
  });
});
