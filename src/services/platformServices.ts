import type { ComponentType } from 'react';

import type { MapViewProps } from '@/types/map';

import type { BackgroundService } from './background.service';
import type { FeedbackService } from './feedback.service';
import type { FileService } from './file.service';
import type { LinkService } from './link.service';
import type { LocationService } from './location.service';
import type { NetworkService } from './network.service';
import type { NotificationService } from './notification.service';
import type { PermissionService } from './permission.service';
import type { SensorService } from './sensor.service';
import type { ShareService } from './share.service';
import type { StorageService } from './storage.service';
import type { SystemService } from './system.service';

export interface CameraViewProps {
  /** Called when the camera cannot start. */
  onError: () => void;
}

/** Everything that touches hardware or the OS. Each entry point supplies its own set. */
export interface PlatformServices {
  background: BackgroundService;
  feedback: FeedbackService;
  files: FileService;
  links: LinkService;
  location: LocationService;
  network: NetworkService;
  notifications: NotificationService;
  permissions: PermissionService;
  sensors: SensorService;
  share: ShareService;
  storage: StorageService;
  system: SystemService;
  /** Fills its parent with the rear camera's feed while it is mounted. */
  CameraView: ComponentType<CameraViewProps>;
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
}
