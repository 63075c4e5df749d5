import type { Language, Unsubscribe } from '@/types/device';

export interface SystemService {
  getAppVersion(): string;
  getPreferredLanguage(): Language;
  isForeground(): boolean;
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  isScreenReaderEnabled(): Promise<boolean>;
  watchScreenReader(listener: (isEnabled: boolean) => void): Unsubscribe;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
  hideSplashScreen(): void;
}
