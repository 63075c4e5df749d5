import { startProcess } from '../../test/createTestStore';
import { createCheckLog, createContact } from '../../test/factories/safety';
import { createTestPhone } from '../../test/support/createTestPhone';
import { flushPromises } from '../../test/support/flushPromises';
import { updateSettings } from './slices/settingsSlice';
import { deleteContact, saveCheckLog, saveContact } from './thunks/familyThunks';

const CONTACT = createContact();
const NEW_CONTACT = createContact({ id: 'contact-2', name: '山田 太郎' });

function createPhone(family = {}) {
  return createTestPhone({
    isPackInstalled: false,
    storedState: { family: { contacts: [CONTACT], checkLogs: [], ...family } },
  });
}

async function openStore(phone) {
  const { store } = startProcess(phone);
  await store.persistence.waitForRehydration();
  await store.persistence.flushWrites();
  return store;
}

async function readContactsAfterRestart(phone) {
  return (await openStore(phone)).getState().family.contacts;
}

describe('a failed read', () => {
  it('of the primary copy is answered from the backup', async () => {
    const phone = await createPhone();
    phone.fakes.storage.failReads(/^slice:family$/);

    expect(await readContactsAfterRestart(phone)).toEqual([CONTACT]);
  });

  it('of every key leaves the contacts for the next launch', async () => {
    const phone = await createPhone();
    const removeFault = phone.fakes.storage.failReads();
    await openStore(phone);

    removeFault();

    expect(await readContactsAfterRestart(phone)).toEqual([CONTACT]);
  });

  it('refuses a save that would replace the unread contacts', async () => {
    const phone = await createPhone();
    const removeFault = phone.fakes.storage.failReads(/family/);
    const store = await openStore(phone);
    removeFault();

    await expect(store.dispatch(saveContact(NEW_CONTACT))).rejects.toThrow('its read failed');

    expect(await readContactsAfterRestart(phone)).toEqual([CONTACT]);
  });

  it('allows a save beside the earlier contacts after a retry', async () => {
    const phone = await createPhone();
    const removeFault = phone.fakes.storage.failReads(/family/);
    const store = await openStore(phone);
    removeFault();

    await store.persistence.retryFailedSlices();
    await store.dispatch(saveContact(NEW_CONTACT));

    expect(await readContactsAfterRestart(phone)).toEqual([CONTACT, NEW_CONTACT]);
  });
});

describe('a slow read', () => {
  it('delivers the contacts after 10 minutes', async () => {
    const phone = await createPhone();
    const resumeReads = phone.fakes.storage.delayReads(/family/);
    jest.useFakeTimers();
    const pendingStore = openStore(phone);

    await jest.advanceTimersByTimeAsync(600_000);
    resumeReads();

    expect((await pendingStore).getState().family.contacts).toEqual([CONTACT]);
  });

  it('during a retry does not restore the contacts after their deletion', async () => {
    const phone = await createPhone();
    const { storage } = phone.fakes;
    const storedJson = await storage.getItem('slice:family');
    storage.failReads(/family/);
    const store = await openStore(phone);
    let resolveRead;
    jest
      .spyOn(storage, 'getItem')
      .mockReturnValue(new Promise((resolve) => (resolveRead = resolve)));

    const operations = [store.persistence.retryFailedSlices(), store.persistence.deleteAllSlices()];
    await flushPromises();
    resolveRead(storedJson);
    await Promise.all(operations);

    expect(store.getState().family.contacts).toEqual([]);
  });
});

describe('a corrupt read', () => {
  it.each(['{"version":1,"sta', '', 'null', '{"version":1,"state":{"contacts":7}}'])(
    'of the primary copy %j is answered from the backup',
    async (json) => {
      const phone = await createPhone();
      await phone.fakes.storage.setItem('slice:family', json);

      expect(await readContactsAfterRestart(phone)).toEqual([CONTACT]);
    },
  );

  it('that finds no primary copy is answered from the backup', async () => {
    const phone = await createPhone();
    await phone.fakes.storage.multiRemove(['slice:family']);

    expect(await readContactsAfterRestart(phone)).toEqual([CONTACT]);
  });

  it('is repaired, so that the contacts survive a later fault in the backup', async () => {
    const phone = await createPhone();
    await phone.fakes.storage.setItem('slice:family', '{');
    await openStore(phone);

    await phone.fakes.storage.setItem('slice:family:backup', '{');

    expect(await readContactsAfterRestart(phone)).toEqual([CONTACT]);
  });

  it('of both copies of another slice keeps the contacts', async () => {
    const phone = await createPhone();
    await phone.fakes.storage.setItem('slice:settings', '{');
    await phone.fakes.storage.setItem('slice:settings:backup', '{');

    expect(await readContactsAfterRestart(phone)).toEqual([CONTACT]);
  });
});

describe('two corrupt copies', () => {
  async function createCorruptPhone() {
    const phone = await createPhone();
    await phone.fakes.storage.setItem('slice:family', '{"version":1,"sta');
    await phone.fakes.storage.setItem('slice:family:backup', '{"ver');
    return phone;
  }

  it('do not block a save', async () => {
    const phone = await createCorruptPhone();
    const store = await openStore(phone);

    await store.dispatch(saveContact(NEW_CONTACT));

    expect(await readContactsAfterRestart(phone)).toEqual([NEW_CONTACT]);
  });

  it('are still reported after a process that showed nothing', async () => {
    const phone = await createCorruptPhone();
    await openStore(phone);

    expect((await openStore(phone)).getState().resetSliceNames).toEqual(['family']);
  });

  it('are not reported after an acknowledgement and a restart', async () => {
    const phone = await createCorruptPhone();

    await (await openStore(phone)).persistence.acknowledgeResets();

    expect((await openStore(phone)).getState().resetSliceNames).toEqual([]);
  });

  it('are not reported after the deletion of all data', async () => {
    const store = await openStore(await createCorruptPhone());

    await store.persistence.deleteAllSlices();

    expect(store.getState().resetSliceNames).toEqual([]);
  });
});

describe('one bad record', () => {
  it.each([
    ['contact', { contacts: [CONTACT, { id: 7 }, NEW_CONTACT] }],
    ['check log', { contacts: [CONTACT, NEW_CONTACT], checkLogs: [null] }],
  ])('that is a %s keeps the valid contacts', async (_recordKind, family) => {
    const phone = await createPhone(family);
    await openStore(phone);

    expect(await readContactsAfterRestart(phone)).toEqual([CONTACT, NEW_CONTACT]);
  });
});

describe('a failed write', () => {
  it.each([/^slice:family$/, /^slice:family:backup$/])(
    'to %s keeps the stored contacts',
    async (keyPattern) => {
      const phone = await createPhone();
      const store = await openStore(phone);
      phone.fakes.storage.failWrites(keyPattern);

      await expect(store.dispatch(deleteContact(CONTACT.id))).rejects.toThrow('write failure');

      expect(await readContactsAfterRestart(phone)).toEqual([CONTACT]);
    },
  );

  it('is undone in the store', async () => {
    const phone = await createPhone();
    const store = await openStore(phone);
    phone.fakes.storage.failWrites(/family/);

    await expect(store.dispatch(saveContact(NEW_CONTACT))).rejects.toThrow('write failure');

    expect(store.getState().family.contacts).toEqual([CONTACT]);
  });

  it('does not block a second attempt', async () => {
    const phone = await createPhone();
    const store = await openStore(phone);
    const removeFault = phone.fakes.storage.failWrites(/family/);
    await expect(store.dispatch(saveContact(NEW_CONTACT))).rejects.toThrow('write failure');
    removeFault();

    await store.dispatch(saveContact(NEW_CONTACT));

    expect(await readContactsAfterRestart(phone)).toEqual([CONTACT, NEW_CONTACT]);
  });

  it('of a setting is completed by a retry', async () => {
    const phone = await createPhone();
    const store = await openStore(phone);
    const removeFault = phone.fakes.storage.failWrites();
    store.dispatch(updateSettings({ wifiOnly: true }));
    await store.persistence.flushWrites();
    removeFault();

    await store.persistence.retryFailedSlices();

    expect((await openStore(phone)).getState()).toMatchObject({
      settings: { wifiOnly: true },
      family: { contacts: [CONTACT] },
    });
  });

  it('is reported for a row that Android could not read back', async () => {
    const phone = await createPhone();
    const store = await openStore(phone);
    const checkLog = createCheckLog({ note: 'あ'.repeat(700_000) });

    await expect(store.dispatch(saveCheckLog(checkLog))).rejects.toThrow('exceed the limit');

    expect(await readContactsAfterRestart(phone)).toEqual([CONTACT]);
  });
});
