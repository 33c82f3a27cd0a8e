import { createHash } from 'node:crypto';
import { statSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { manifestPath, readManifest } from '../../formats/manifestFile';

interface EncodedManifest {
  etag: string;
  json: Buffer;
  gzipped: Buffer;
}

/** Encodes the manifest once for each time that the pipeline replaces it. */
export function createManifestCache(folder: string): () => EncodedManifest {
  let cached: (EncodedManifest & { stamp: string }) | undefined;

  return () => {
    const file = statSync(manifestPath(folder), { throwIfNoEntry: false });
    const stamp = [file?.ino, file?.mtimeMs, file?.size].join();
    if (cached?.stamp !== stamp) {
      const json = Buffer.from(JSON.stringify(readManifest(folder)));
      const etag = `W/"${createHash('sha256').update(json).digest('base64url')}"`;
      cached = { stamp, etag, json, gzipped: gzipSync(json) };
    }
    return cached;
  };
}
