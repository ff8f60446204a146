import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import type { AppServices } from '../services/appServices';
import { appLifecycle } from './appLifecycle';
import { backButton } from './backButton';
import { createNativePhotoServices } from './createNativePhotoServices';
import { createNativeStorage } from './createNativeStorage';
import { haptics } from './haptics';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeGradient } from './NativeGradient';
import { widgetBridge } from './widgetBridge';

export function createNativeServices(): AppServices {
  return {
    storage: createNativeStorage(),
    haptics,
    keepAwake: { activate: activateKeepAwake, deactivate: deactivateKeepAwake },
    backButton,
    lifecycle: appLifecycle,
    links: {
      openUrl: (url) => Linking.openURL(url),
      openAppSettings: () => Linking.openSettings(),
    },
    splashScreen: { hide: () => void BootSplash.hide({ fade: true }) },
    widgetBridge,
    views: {
      Gradient: NativeGradient,
      DatePicker: NativeDatePicker,
      SheetTextInput: BottomSheetTextInput,
    },
    ...createNativePhotoServices(),
  };
}
