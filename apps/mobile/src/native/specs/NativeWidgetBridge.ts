import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Both methods ask the system to redraw every widget once shared storage has changed. */
export interface Spec extends TurboModule {
  writeTimeline(timelineJson: string): Promise<void>;
  clearTimeline(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWidgetBridge');
