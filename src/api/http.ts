import axios, { type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

import {
  ApiError,
  createResponseError,
  createTransportError,
  isHtml,
  parseJsonOrNull,
} from './errors';

export const REQUEST_TIMEOUT_MS = 20_000;

export interface HttpOptions {
  /** A result of `parseServerAddress`. */
  serverUrl: string;
  headers?: Record<string, string>;
  timeoutMs?: number;
}

/** Every method rejects with an `ApiError`. */
export interface HttpClient {
  /** For a route whose response has no content. */
  requestEmpty(config: AxiosRequestConfig): Promise<void>;
  requestJson<Body>(config: AxiosRequestConfig, schema: z.ZodType<Body>): Promise<Body>;
  requestBytes(config: AxiosRequestConfig): Promise<Uint8Array>;
}

function createInvalidResponseError({ url }: AxiosRequestConfig): ApiError {
  return new ApiError('invalidResponse', `The response of ${url} is not the API's JSON`);
}

export function createHttpClient({
  serverUrl,
  headers,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: HttpOptions): HttpClient {
  const instance = axios.create({
    baseURL: serverUrl,
    headers,
    timeout: timeoutMs,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });

  async function sendRequest<Data extends string | ArrayBuffer>(
    config: AxiosRequestConfig,
  ): Promise<Data> {
    const { status, data } = await instance.request<Data>(config).catch((error: unknown) => {
      throw createTransportError(error);
    });
    if (status >= 200 && status < 300) return data;
    throw createResponseError(
      status,
      typeof data === 'string' ? data : new TextDecoder().decode(data),
    );
  }

  function requestText(config: AxiosRequestConfig): Promise<string> {
    return sendRequest<string>({ ...config, responseType: 'text' });
  }

  return {
    async requestEmpty(config) {
      if (isHtml(await requestText(config))) throw createInvalidResponseError(config);
    },
    async requestJson(config, schema) {
      const body = schema.safeParse(parseJsonOrNull(await requestText(config)));
      if (body.success) return body.data;
      throw createInvalidResponseError(config);
    },
    async requestBytes(config) {
      return new Uint8Array(
        await sendRequest<ArrayBuffer>({ ...config, responseType: 'arraybuffer' }),
      );
    },
  };
}
