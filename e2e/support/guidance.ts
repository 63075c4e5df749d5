import type { Facility } from '@/types/api';

import type { AppDriver } from './appDriver';
import { NEAREST_SHELTER_NAME } from './demoCity';

/** A shelter that may be used in a flood only from its second floor up. */
export const CONDITIONAL_SHELTER_NAME = '市立図書館';

export async function openGuidanceScreen(
  app: AppDriver,
  screenName: 'Compass' | 'Route' | 'Ar',
  shelterName = NEAREST_SHELTER_NAME,
): Promise<Facility> {
  const shelter = await app.findFacility(shelterName);
  await app.openScreen(screenName, { facilityId: shelter.id });
  return shelter;
}

/** These screens refresh on a timer, so a state is captured only once its text has appeared. */
export async function captureSceneWithText(
  app: AppDriver,
  sceneName: string,
  text: string,
): Promise<void> {
  await app.getByText(text).filter({ visible: true }).first().waitFor();
  await app.captureScene(sceneName);
}
