import type { ZodType } from 'zod';
import { API_TIMEOUT_MS } from '@/constants/thresholds';
import { ApiError } from '@/models/apiError';

export interface HttpClient {
  /** A path or a relative URL on the backend. Throws when no server is set. */
  urlOf(path: string): string;
  getJson<Body>(path: string, query: Record<string, string>, schema: ZodType<Body>): Promise<Body>;
}

export function createHttpClient(apiUrl: string | undefined, send: typeof fetch): HttpClient {
  function urlOf(path: string): string {
    if (!apiUrl) throw new ApiError('noServer');
    return `${apiUrl}/${path}`;
  }

  async function getText(url: string): Promise<string> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), API_TIMEOUT_MS);
    try {
      const response = await send(url, { signal: controller.signal, credentials: 'omit' });
      if (!response.ok) throw new ApiError('refused', response.status);
      return await response.text();
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw new ApiError(controller.signal.aborted ? 'timeout' : 'unreachable');
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    urlOf,
    async getJson(path, query, schema) {
      const search = new URLSearchParams(query).toString();
      const text = await getText(urlOf(search ? `${path}?${search}` : path));
      try {
        return schema.parse(JSON.parse(text));
      } catch {
        throw new ApiError('notData');
      }
    },
  };
}
