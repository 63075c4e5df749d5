import type { BrowserContext, Page } from '@playwright/test';

import type { PublishedNotice } from '@/types/api';
import type { Language } from '@/types/device';

import { type FakeDeviceChanges, ONBOARDED_PERMISSIONS } from '../../dev/fakes/fakeDevice';
import { createStoredRows, ONBOARDED_SETTINGS, type StoredState } from '../../dev/fakes/storedRows';
import {
  DEVICE_STATE_KEY,
  FILE_DATABASE_NAME,
  PHONE_FRAME_QUERY,
  STORAGE_KEY_PREFIX,
} from '../../dev/preview/previewConstants';
import { DEMO_POINTS } from './demoCity';

export interface PhoneState {
  /** Nothing stored, no pack and no permission decided. By default the phone is past onboarding. */
  isFreshInstall?: boolean;
  isPackInstalled?: boolean;
  device?: FakeDeviceChanges;
  storedState?: StoredState;
  storedNotices?: PublishedNotice[];
}

/** The pack that each browser context holds. It is kept between tests until one changes it. */
const installedPacks = new WeakMap<BrowserContext, { version: string; pathList?: string }>();

function readPathList(page: Page): Promise<string | undefined> {
  return page.evaluate(async () =>
    (await window.shirubePreview?.fakes.files.listAllPaths())?.join(),
  );
}

/** Metro's status page has the preview's origin, and so its storage, but does not run the app. */
async function replaceStorage(page: Page, items: string[][], keepsFiles: boolean): Promise<void> {
  await page.goto('/status');
  await page.evaluate((newItems) => {
    localStorage.clear();
    Object.assign(localStorage, Object.fromEntries(newItems));
  }, items);
  if (keepsFiles) return;
  installedPacks.delete(page.context());
  await page.evaluate(
    (databaseName) =>
      new Promise((resolve) => {
        indexedDB.deleteDatabase(databaseName).onsuccess = () => resolve(undefined);
      }),
    FILE_DATABASE_NAME,
  );
}

function createRowItems(storedState: StoredState, storedNotices: PublishedNotice[]): string[][] {
  return createStoredRows(storedState, storedNotices).map(([key, value]) => [
    STORAGE_KEY_PREFIX + key,
    value,
  ]);
}

/** Lets the app's own installer resume a requested download. Resolves to the pack's version. */
async function ensurePackInstalled(page: Page): Promise<string> {
  const installedPack = installedPacks.get(page.context());
  if (installedPack) return installedPack.version;
  await replaceStorage(
    page,
    createRowItems({ dataPack: { isDownloadRequested: true } }, []),
    false,
  );
  await page.goto(`/${PHONE_FRAME_QUERY}`);
  const versionHandle = await page.waitForFunction(
    () => window.shirubePreview.store.getState().settings.dataPackVersion,
    undefined,
    { timeout: 120_000 },
  );
  const version = await versionHandle.jsonValue();
  installedPacks.set(page.context(), { version, pathList: await readPathList(page) });
  return version;
}

export async function discardChangedPack(page: Page): Promise<void> {
  const pathList = await readPathList(page);
  if (installedPacks.get(page.context())?.pathList !== pathList)
    installedPacks.delete(page.context());
}

export async function preparePhone(
  page: Page,
  language: Language,
  state: PhoneState,
): Promise<void> {
  const { isFreshInstall = false, isPackInstalled = !isFreshInstall } = state;
  const { storedState = {}, storedNotices = [] } = state;
  const dataPackVersion = isPackInstalled ? await ensurePackInstalled(page) : '';
  const settings = { ...ONBOARDED_SETTINGS, language, dataPackVersion, ...storedState.settings };
  const device: FakeDeviceChanges = {
    position: DEMO_POINTS.start,
    preferredLanguage: language,
    ...state.device,
    permissions: { ...(isFreshInstall ? {} : ONBOARDED_PERMISSIONS), ...state.device?.permissions },
  };
  const items = [
    [DEVICE_STATE_KEY, JSON.stringify(device)],
    ...createRowItems(isFreshInstall ? storedState : { ...storedState, settings }, storedNotices),
  ];
  await replaceStorage(page, items, isPackInstalled);
}
