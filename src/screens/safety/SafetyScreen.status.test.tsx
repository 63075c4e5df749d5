import { screen } from '@testing-library/react-native';

import { createPersonalState, createSafetyStatus } from '../../../test/factories/safety';
import { launchApp } from '../../../test/renderApp';
import { pressButton, pressControl, renderTab } from '../../../test/support/controls';
import { createTestPhone } from '../../../test/support/createTestPhone';
import { fillStatusForm } from '../../../test/support/safetyScreens';

function getRecords({ store }) {
  return store.getState().safetyStatuses.records;
}

async function renderFilledForm(status = 'Safe', message = 'At home') {
  const app = await renderTab('Safety');
  await fillStatusForm(app, status, message);
  return app;
}

describe('My status', () => {
  it('closes the keyboard on Return, so that Save is in view', async () => {
    await renderTab('Safety');

    expect(screen.getByLabelText('Message')).toHaveProp('submitBehavior', 'blurAndSubmit');
  });

  it('keeps an over-long message in the field and counts it', async () => {
    await renderFilledForm('Safe', '𠮷'.repeat(101));

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('𠮷'.repeat(101));
    expect(screen.getByText('101 / 100')).toBeOnTheScreen();
  });

  it.each(['Need help', 'Injured'])('says that saving %s alerts nobody', async (status) => {
    await renderFilledForm(status);

    expect(screen.getByText(/^Saving does not call for help/)).toBeOnTheScreen();
  });

  it.each([
    ['Call 119', 'tel:119'],
    ['Open message board (web171)', 'https://www.web171.jp/'],
    [/^Leave a voice message/, 'tel:171'],
  ])('opens the link of %s', async (name, expectedUrl) => {
    const app = await renderFilledForm('Need help');

    await pressButton(app, name);

    expect(app.fakes.links.openedUrls).toEqual([expectedUrl]);
  });

  it('closes its confirmation on a tap', async () => {
    const app = await renderFilledForm();
    await pressButton(app, 'Save');

    await pressButton(app, /^Saved, not yet shared/);

    expect(screen.queryByText(/^Saved, not yet shared/)).not.toBeOnTheScreen();
  });

  it('shows a failed write and keeps the message', async () => {
    const app = await renderFilledForm();
    app.fakes.storage.failWrites(/safetyStatuses/);

    await pressButton(app, 'Save');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('At home');
  });

  it('does not confirm a save while its write is pending', async () => {
    const app = await renderFilledForm();
    jest.spyOn(app.fakes.storage, 'setItem').mockReturnValue(new Promise(() => undefined));

    await pressButton(app, 'Save');

    expect(screen.queryByText(/^Status saved/)).not.toBeOnTheScreen();
    expect(screen.queryByText(/^Last saved/)).not.toBeOnTheScreen();
  });
});

describe('Share', () => {
  it('sends the chosen shelter with its address', async () => {
    const app = await renderFilledForm('Evacuated', 'Three of us');
    await pressButton(app, 'Choose the shelter');
    await pressButton(app, /^東小学校/);

    await pressButton(app, 'Share');

    expect(app.fakes.share.sharedTexts).toEqual([
      'My status at 9 Jul 2027 14:20\nI have evacuated to 東小学校.\nAddress: 栄町5-14-1\nThree of us',
    ]);
  });

  it('records sharedAt on the status that was just saved', async () => {
    const app = await renderFilledForm();
    await pressButton(app, 'Save');

    await pressButton(app, 'Share');

    expect(getRecords(app)).toMatchObject([
      { sharedAt: expect.stringMatching(/^2027-07-09T05:20/) },
    ]);
  });

  it('leaves sharedAt empty when the sheet is dismissed', async () => {
    const app = await renderFilledForm();
    jest.spyOn(app.fakes.share, 'shareText').mockResolvedValue(false);

    await pressButton(app, 'Share');

    expect(getRecords(app)).toMatchObject([{ sharedAt: null }]);
  });

  it('works when the status cannot be stored', async () => {
    const app = await renderFilledForm();
    app.fakes.storage.failWrites();

    await pressButton(app, 'Share');

    expect(app.fakes.share.sharedTexts).toHaveLength(1);
  });
});

describe('the history', () => {
  async function renderHistory() {
    const app = await renderTab('Safety', { storedState: createPersonalState() });
    await pressButton(app, 'History');
    return app;
  }

  it('shows every line of a stored message', async () => {
    const records = [createSafetyStatus({ message: 'At home\nNo power' })];
    const app = await renderTab('Safety', { storedState: { safetyStatuses: { records } } });

    await pressButton(app, 'History');

    expect(screen.getByText(/^At home/)).toHaveProp('children', 'At home\nNo power');
  });

  it('shares a record with its original time', async () => {
    const app = await renderHistory();

    await pressButton(app, /^Share the status/);

    expect(app.fakes.share.sharedTexts[0]).toMatch(/^My status at 9 Jul 2027 13:20/);
  });

  it('omits the date of a share from today', async () => {
    const app = await renderHistory();

    await pressButton(app, /^Share the status/);

    expect(screen.getByText('Shared 14:20')).toBeOnTheScreen();
  });

  it('deletes a record after confirmation', async () => {
    const app = await renderHistory();

    await pressButton(app, /^Delete the record/);
    await pressButton(app, 'Delete');

    expect(screen.getByText('No status saved yet')).toBeOnTheScreen();
  });
});

describe('the export', () => {
  it('shares the log as a text file', async () => {
    const app = await renderTab('Safety', { storedState: createPersonalState() });

    await pressButton(app, /^Export the safety log/);

    expect(app.fakes.share.sharedFiles).toEqual([
      { path: 'exports/shirube-safety-log.txt', text: expect.stringContaining('山田 花子') },
    ]);
  });

  it('says on its row that there is nothing to export, and is not a button', async () => {
    await renderTab('Safety');

    expect(screen.getByText('Available once you save a status or a contact.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Export the safety log/ })).toBeNull();
  });

  it.each([/family/, /safetyStatuses/])(
    'is unavailable while the slice %s is unreadable',
    async (keyPattern) => {
      const phone = await createTestPhone({ storedState: createPersonalState() });
      phone.fakes.storage.failReads(keyPattern);

      await pressControl(await launchApp(phone), 'tab', 'Safety');

      expect(screen.getByText(/^Not available until your saved records/)).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: /^Export the safety log/ })).toBeNull();
    },
  );

  it('shows a failed file write', async () => {
    const app = await renderTab('Safety', { storedState: createPersonalState() });
    app.fakes.files.failWrites();

    await pressButton(app, /^Export the safety log/);

    expect(screen.getByText(/^Could not export/)).toBeOnTheScreen();
  });
});
