import { ApiError } from '@/models/apiError';
import type { PackageApi } from '@/models/packageApi';
import { receivedManifestSchema } from '@/models/packages';
import type { HttpClient } from './httpClient';

// A phone's fetch buffers whatever arrives, read or not, so the size of a request bounds memory.
const REQUEST_BYTES = 16 * 1024 * 1024;

interface Body {
  reader: ReadableStreamDefaultReader<Uint8Array>;
  /** Where in the file its next byte belongs. */
  offset: number;
  end: number;
  /** Only chooses the error message if the answer ends early. The checksums judge the bytes. */
  isWebPage: boolean;
}

/** Which bytes of the file an answer holds. A host may ignore the range and send them all. */
function extentOf({ status, headers }: Response, sizeBytes: number): [number, number] {
  if (status === 200) return [0, sizeBytes];
  if (status !== 206) throw new ApiError('refused', status);
  const range = /^bytes (\d+)-(\d+)\//.exec(headers.get('content-range') ?? '');
  if (!range) throw new ApiError('notData');
  return [Number(range[1]), Number(range[2]) + 1];
}

export function createPackageApi(
  http: HttpClient,
  send: typeof fetch,
  manifestPath = 'manifest',
): PackageApi {
  return {
    async fetchManifest() {
      const [manifest, headers] = await http.getJsonWithHeaders(
        manifestPath,
        {},
        receivedManifestSchema,
      );
      return { ...manifest, servedAt: Date.parse(headers.get('date') ?? '') || undefined };
    },

    streamPackage({ url, sizeBytes }, fromByte) {
      let controller: AbortController | undefined;
      let position = fromByte;
      let body: Body | null = null;

      async function request(): Promise<Body> {
        controller = new AbortController();
        const last = Math.min(position + REQUEST_BYTES, sizeBytes) - 1;
        const response = await send(http.urlOf(url), {
          headers: { Range: `bytes=${position}-${last}` },
          signal: controller.signal,
          credentials: 'omit',
          cache: 'no-store',
        });
        const [offset, end] = extentOf(response, sizeBytes);
        if (!response.body || offset > position || end <= position) throw new ApiError('notData');
        const isWebPage = /html/i.test(response.headers.get('content-type') ?? '');
        return { reader: response.body.getReader(), offset, end, isWebPage };
      }

      async function read(): Promise<Uint8Array> {
        for (;;) {
          body ??= await request();
          const { value } = await body.reader.read();
          if (!value) {
            if (position < body.end || controller?.signal.aborted)
              throw new ApiError(body.isWebPage ? 'notData' : 'unreachable');
            body = null;
            continue;
          }
          const fresh = value.subarray(position - body.offset);
          body.offset += value.length;
          position += fresh.length;
          return fresh;
        }
      }

      return {
        read: () =>
          read().catch((error) => {
            throw error instanceof ApiError ? error : new ApiError('unreachable');
          }),
        close: () => controller?.abort(),
      };
    },
  };
}
