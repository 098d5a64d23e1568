import type { FilePath, Files } from '../../../ports/files';

// Each write crosses to native code, so pdfkit's many small chunks go in batches.
const BATCH_BYTES = 256 * 1024;

/** Collects a stream's chunks and appends them to a file. */
export class FileSink {
  bytesWritten = 0;
  private chunks: Uint8Array[] = [];
  private bytesWaiting = 0;

  constructor(
    private readonly files: Files,
    private readonly path: FilePath,
  ) {}

  take(chunk: Uint8Array): void {
    this.chunks.push(chunk);
    this.bytesWaiting += chunk.length;
  }

  async flushIfFull(): Promise<void> {
    if (this.bytesWaiting >= BATCH_BYTES) await this.flush();
  }

  async flush(): Promise<void> {
    const batch = new Uint8Array(this.bytesWaiting);
    let offset = 0;
    for (const chunk of this.chunks) {
      batch.set(chunk, offset);
      offset += chunk.length;
    }
    this.chunks = [];
    this.bytesWaiting = 0;
    await this.files[this.bytesWritten === 0 ? 'write' : 'append'](this.path, batch);
    this.bytesWritten += batch.length;
  }
}
