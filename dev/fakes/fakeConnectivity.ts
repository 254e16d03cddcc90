import type { Connectivity } from '@rankshape/app/src/services/services';

export class FakeConnectivity implements Connectivity {
  private readonly listeners = new Set<(isOnline: boolean) => void>();
  private isConnected: boolean;

  constructor({ isOnline } = { isOnline: true }) {
    this.isConnected = isOnline;
  }

  async isOnline(): Promise<boolean> {
    return this.isConnected;
  }

  addListener(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    for (const listener of this.listeners) listener(isOnline);
  }
}
