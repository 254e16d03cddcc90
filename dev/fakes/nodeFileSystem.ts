import { existsSync, mkdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { readFile, rename } from 'node:fs/promises';
import { join } from 'node:path';

// Implements the part of expo-file-system that the app uses on Node's file system. A `uri` is a plain path.
class Entry {
  uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = join(...segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)));
  }

  get exists(): boolean {
    return existsSync(this.uri);
  }

  delete(): void {
    rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ idempotent = false }: { idempotent?: boolean } = {}): void {
    mkdirSync(this.uri, { recursive: idempotent });
  }
}

export class File extends Entry {
  get size(): number {
    return statSync(this.uri).size;
  }

  write(content: string, options?: { encoding?: 'utf8' | 'base64' }): void {
    writeFileSync(this.uri, content, options);
  }

  text(): Promise<string> {
    return readFile(this.uri, 'utf8');
  }

  async move(destination: File): Promise<void> {
    await rename(this.uri, destination.uri);
    this.uri = destination.uri;
  }
}

/** A test sets `Paths.cache.uri` to a directory of its own. */
export const Paths = { cache: new Directory() };
