import { type ApiClient, createApiClient } from './api/client';
import { createCityPushService } from './cityPush.service';
import { type ContentService, createContentService } from './content.service';
import { createDataPackService, type DataPackService } from './dataPack.service';
import { createNoticeStorage, type NoticeStorage } from './noticeStorage.service';
import { createNoticeSyncService, type NoticeSyncService } from './noticeSync.service';
import type { PlatformServices } from './platformServices';
import type { PushService } from './push.service';

export interface AppServices extends PlatformServices {
  api: ApiClient;
  content: ContentService;
  dataPack: DataPackService;
  noticeStorage: NoticeStorage;
  noticeSync: NoticeSyncService;
  push: PushService;
}

/** Adds the services that are the same on every platform. */
export function createAppServices(platform: PlatformServices, apiBaseUrl: string): AppServices {
  const { files, network, storage } = platform;
  const api = createApiClient(apiBaseUrl, network);
  const content = createContentService(api);
  return {
    ...platform,
    api,
    content,
    dataPack: createDataPackService({ content, files }),
    noticeStorage: createNoticeStorage(storage),
    noticeSync: createNoticeSyncService(),
    push: createCityPushService({ api, network, storage }),
  };
}
