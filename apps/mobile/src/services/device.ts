export interface KeyValueStorage {
  /** A key without a value maps to null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export type HapticKind = 'selection' | 'light' | 'medium' | 'success' | 'warning';

export interface Haptics {
  play(kind: HapticKind): void;
}

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

export interface BackButton {
  /** The latest `listener` consumes Android's back press. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export interface AppLifecycle {
  /** Calls `listener` when the app enters or leaves the foreground. Returns the unsubscribe function. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}

export interface ExternalLinks {
  /** Rejects when no app on the device handles `url`. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface SplashScreen {
  hide(): void;
}
