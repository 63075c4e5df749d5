import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import type { RootStackParamList } from '@/types/navigation';

import type { FakeDeviceChanges } from '../../dev/fakes/fakeDevice';
import { renderApp, type RenderedApp } from '../renderApp';
import { advanceTime } from './advanceTime';
import type { TestPhoneOptions } from './createTestPhone';

const REFRESH_INTERVAL_MS = 2_000;

/** Opens the screen for the default shelter, and waits for its first refresh. */
export async function renderGuidanceScreen<Name extends 'Compass' | 'Route' | 'Ar'>(
  name: Name,
  options?: TestPhoneOptions,
  params?: Partial<RootStackParamList[Name]>,
): Promise<RenderedApp> {
  const app = await renderApp(options);
  await app.openScreen(name, { facilityId: 'shelter-1', ...params });
  await advanceTime(REFRESH_INTERVAL_MS);
  return app;
}

export async function updateDeviceAndRefresh(
  app: RenderedApp,
  changes: FakeDeviceChanges,
): Promise<void> {
  await app.updateDevice(changes);
  await advanceTime(REFRESH_INTERVAL_MS);
}

/** Clockwise from the top of the screen, as of the dial's last render. */
export function getArrowRotationDeg(): number {
  const { style } = screen.getByRole('img', { name: 'Direction arrow' }).props;
  return parseFloat(StyleSheet.flatten(style).transform[0].rotate);
}
