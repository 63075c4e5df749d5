import type { RenderedApp } from '../renderApp';
import { fillField, pressButton, pressControl } from './controls';

export async function fillStatusForm(
  app: RenderedApp,
  status: string,
  message: string,
): Promise<void> {
  await pressControl(app, 'radio', status);
  await fillField(app, 'Message', message);
}

/** Starts on the Safety tab. */
export async function submitNewContact(
  app: RenderedApp,
  name: string,
  phone: string,
): Promise<void> {
  await pressButton(app, 'Add a contact');
  await fillField(app, 'Name', name);
  await fillField(app, 'Phone number', phone);
  await pressButton(app, 'Save');
}

export async function confirmDeleteAllData(app: RenderedApp): Promise<void> {
  await pressControl(app, 'tab', 'Settings');
  await pressButton(app, 'Delete all data');
  await pressButton(app, 'Delete');
}
