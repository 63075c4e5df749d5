import { createFakeStorage } from './fakeStorage';

const ONE_MB_TEXT = 'x'.repeat(1024 * 1024);

describe('fake storage', () => {
  it('writes a row above 2 MB but cannot read it', async () => {
    const storage = createFakeStorage();
    await storage.setItem('row', `${ONE_MB_TEXT.repeat(2)}x`);

    await expect(storage.getItem('row')).rejects.toThrow('exceeds the cursor window');
  });

  it('refuses a write beyond 50 MB in total', async () => {
    const storage = createFakeStorage();
    await storage.setItem('first', ONE_MB_TEXT.repeat(50));

    await expect(storage.setItem('second', 'x')).rejects.toThrow('database is full');
  });

  it('frees the space of a removed row', async () => {
    const storage = createFakeStorage();
    await storage.setItem('first', ONE_MB_TEXT.repeat(50));

    await storage.multiRemove(['first']);
    await storage.setItem('second', 'x');

    expect(await storage.getAllKeys()).toEqual(['second']);
  });
});
