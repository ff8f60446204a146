import AsyncStorage from '@react-native-async-storage/async-storage';
import { TextInput } from 'react-native';

import { appLifecycle } from '../../src/native/appLifecycle';
import type { AppServices } from '../../src/services/appServices';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserGradient } from './BrowserGradient';
import { createBrowserPhotoServices } from './createBrowserPhotoServices';
import { createEscapeKeyBackButton } from './escapeKeyBackButton';
import { browserWidgetBridge } from './widgetBridge';

/** Stands in for a device feature that a browser lacks, by logging the call. */
function logDeviceCall(description: string): void {
  console.info(`[device] ${description}`);
}

export function createBrowserServices(): AppServices {
  return {
    storage: AsyncStorage,
    haptics: { play: (kind) => logDeviceCall(`haptic ${kind}`) },
    keepAwake: {
      activate: () => logDeviceCall('keep awake on'),
      deactivate: () => logDeviceCall('keep awake off'),
    },
    backButton: createEscapeKeyBackButton(),
    lifecycle: appLifecycle,
    links: {
      openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
      openAppSettings: async () => logDeviceCall('open app settings'),
    },
    splashScreen: { hide: () => logDeviceCall('hide splash screen') },
    widgetBridge: browserWidgetBridge,
    views: { Gradient: BrowserGradient, DatePicker: BrowserDatePicker, SheetTextInput: TextInput },
    ...createBrowserPhotoServices(),
  };
}
