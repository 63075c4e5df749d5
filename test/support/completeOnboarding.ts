import { screen } from '@testing-library/react-native';

import type { RenderedApp } from '../renderApp';
import { pressButton } from './controls';

/** Allows each permission, downloads the pack and closes Alert Setup. */
export async function completeOnboarding(app: RenderedApp): Promise<void> {
  for (const name of ['Allow location', 'Allow camera', 'Allow notifications', 'Download']) {
    await pressButton(app, name);
  }
  await screen.findByText('Open the map', {}, { timeout: 10_000 });
  await pressButton(app, 'Open the map');
  await pressButton(app, 'Done');
}
