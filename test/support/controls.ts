import { screen } from '@testing-library/react-native';

import { renderApp, type RenderedApp } from '../renderApp';
import { advanceTime } from './advanceTime';
import type { TestPhoneOptions } from './createTestPhone';

type ControlRole = 'button' | 'radio' | 'switch' | 'tab';

export async function pressControl(
  { user }: RenderedApp,
  role: ControlRole,
  name: string | RegExp,
): Promise<void> {
  await user.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(app: RenderedApp, name: string | RegExp): Promise<void> {
  return pressControl(app, 'button', name);
}

export async function fillField({ user }: RenderedApp, label: string, text: string): Promise<void> {
  await user.paste(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function renderTab(
  name: string | RegExp,
  options?: TestPhoneOptions,
): Promise<RenderedApp> {
  const app = await renderApp(options);
  await pressControl(app, 'tab', name);
  return app;
}
