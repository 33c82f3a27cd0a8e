import type { ZodType } from 'zod';
import { API_TIMEOUT_MS } from '@/constants/thresholds';
import { ApiError } from '@/models/apiError';

export interface HttpClient {
  /** A path or a relative URL on the backend. Throws when no server is set. */
  urlOf(path: string): string;
  getJson<Body>(path: string, query: Record<string, string>, schema: ZodType<Body>): Promise<Body>;
  getJsonWithHeaders<Body>(
    path: string,
    query: Record<string, string>,
    schema: ZodType<Body>,
  ): Promise<[Body, Headers]>;
}

export function createHttpClient(apiUrl: string | undefined, send: typeof fetch): HttpClient {
  function urlOf(path: string): string {
    if (!apiUrl) throw new ApiError('noServer');
    return `${apiUrl}/${path}`;
  }

  async function getText(url: string): Promise<[string, Headers]> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), API_TIMEOUT_MS);
    try {
      const response = await send(url, { signal: controller.signal, credentials: 'omit' });
      if (!response.ok) throw new ApiError('refused', response.status);
      const text = await response.text();
      // Android answers an aborted request with as much of the body as had come.
      if (controller.signal.aborted) throw new ApiError('timeout');
      return [text, response.headers];
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw new ApiError(controller.signal.aborted ? 'timeout' : 'unreachable');
    } finally {
      clearTimeout(timer);
    }
  }

  const getJsonWithHeaders: HttpClient['getJsonWithHeaders'] = async (path, query, schema) => {
    const search = new URLSearchParams(query).toString();
    const [text, headers] = await getText(urlOf(search ? `${path}?${search}` : path));
    try {
      return [schema.parse(JSON.parse(text)), headers];
    } catch {
      throw new ApiError('notData');
    }
  };

  return {
    urlOf,
    getJsonWithHeaders,
    getJson: async (path, query, schema) => (await getJsonWithHeaders(path, query, schema))[0],
  };
}
