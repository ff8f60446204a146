import type {
  AppLifecycle,
  BackButton,
  ExternalLinks,
  Haptics,
  KeepAwake,
  KeyValueStorage,
  SplashScreen,
} from './device';
import type { NativeViews } from './nativeViews';
import type { PhotoServices } from './photoServices';
import type { WidgetBridge } from './widgetBridge';

/** Everything the app needs from the device. Each entry point supplies one implementation. */
export interface AppServices extends PhotoServices {
  storage: KeyValueStorage;
  haptics: Haptics;
  keepAwake: KeepAwake;
  backButton: BackButton;
  lifecycle: AppLifecycle;
  links: ExternalLinks;
  splashScreen: SplashScreen;
  widgetBridge: WidgetBridge;
  views: NativeViews;
}
