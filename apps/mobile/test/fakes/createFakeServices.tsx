import { TextInput, View } from 'react-native';

import type { AppServices } from '../../src/services/appServices';
import type { DatePickerProps } from '../../src/services/nativeViews';
import type { StoredState } from '../../src/store/persistence/collections';
import { createEmitter } from './createEmitter';
import { createFakePhotoServices } from './createFakePhotoServices';
import { FakeStorage } from './FakeStorage';
import { FakeWidgetBridge } from './FakeWidgetBridge';

function FakeDatePicker({ value, onChange, onClose }: DatePickerProps) {
  return (
    <TextInput
      accessibilityLabel="Date picker"
      value={value}
      onChangeText={(date) => {
        onChange(date);
        onClose();
      }}
    />
  );
}

/** Returns a fake device whose storage already holds `storedState`. */
export function createFakeServices(storedState: Partial<StoredState> = {}) {
  return {
    storage: new FakeStorage(storedState),
    haptics: { play: jest.fn() },
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    backButton: createEmitter(),
    lifecycle: createEmitter<boolean>(),
    links: { openUrl: jest.fn(async () => {}), openAppSettings: jest.fn(async () => {}) },
    splashScreen: { hide: jest.fn() },
    widgetBridge: new FakeWidgetBridge(),
    views: { Gradient: () => <View />, DatePicker: FakeDatePicker, SheetTextInput: TextInput },
    ...createFakePhotoServices(),
  } satisfies AppServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
