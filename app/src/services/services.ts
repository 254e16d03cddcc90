import type { HostInstance } from 'react-native';
import type { FileService } from './fileService';
import type { ImageCapture, PhotoLibrary } from './imageServices';
import type { VotingService } from './votingService';

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface RandomService {
  /** Returns a version 4 UUID. */
  createId(): string;
  /** Returns 32 cryptographically random bytes in hexadecimal. */
  createSecret(): string;
}

export interface Connectivity {
  isOnline(): Promise<boolean>;
  /** Returns the function that removes `listener`. */
  addListener(listener: (isOnline: boolean) => void): () => void;
}

export interface Haptics {
  playSelection(): void;
  playLightImpact(): void;
}

export interface SystemService {
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  setAccessibilityFocus(view: HostInstance): void;
}

/** What only a device or a server provides. An entry point passes its implementations to `App`. */
export interface Services {
  storage: KeyValueStorage;
  random: RandomService;
  connectivity: Connectivity;
  haptics: Haptics;
  system: SystemService;
  files: FileService;
  photoLibrary: PhotoLibrary;
  imageCapture: ImageCapture;
  /** Null when the build has no Firebase configuration. */
  voting: VotingService | null;
}
