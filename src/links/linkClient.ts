import axios, { type AxiosResponse } from 'axios';

import { detectImageFormat } from '@/images/format';

import { type PageMetadata, parsePageMetadata } from './openGraph';
import { parseWebUrl } from './webUrl';

const TIMEOUT_MS = 15_000;
const MAX_RESPONSE_BYTE_COUNT = 15 * 1024 * 1024;
const MAX_HTML_BYTE_COUNT = 2 * 1024 * 1024;
const CONSENT_PAGE_PATTERN = /(^|[./_-])(consent|guce)([./_-]|$)/i;

/** The site did not answer, or answered with a temporary error, so a later attempt may succeed. */
export class LinkUnreachableError extends Error {
  override readonly name = 'LinkUnreachableError';
}

/** Both methods reject with a `LinkUnreachableError` only. */
export interface LinkClient {
  fetchMetadata(url: string, signal?: AbortSignal): Promise<PageMetadata>;
  /** Returns null when the site has no file at `url`, or one that is too large. */
  fetchCover(url: string, signal?: AbortSignal): Promise<Uint8Array | null>;
}

const NO_METADATA: PageMetadata = { title: null, coverUrl: null };

function getFinalUrl({ request }: AxiosResponse): string | undefined {
  return request.responseURL || request.res?.responseUrl;
}

function isConsentPage(pageUrl: string): boolean {
  const url = parseWebUrl(pageUrl);
  return url !== null && CONSENT_PAGE_PATTERN.test(url.hostname + url.pathname);
}

/** Hermes decodes only UTF-8. A title in another encoding is left out rather than shown garbled. */
async function readMetadata(bytes: Uint8Array, pageUrl: string): Promise<PageMetadata> {
  const html = new TextDecoder().decode(bytes.subarray(0, MAX_HTML_BYTE_COUNT));
  const { title, coverUrl } = await parsePageMetadata(html, pageUrl);
  return { title: title?.includes('\ufffd') ? null : title, coverUrl };
}

/** Returns a client for other people's sites. It shares nothing with the API client. */
export function createLinkClient({
  timeoutMs = TIMEOUT_MS,
  maxByteCount = MAX_RESPONSE_BYTE_COUNT,
} = {}): LinkClient {
  const http = axios.create({
    responseType: 'arraybuffer',
    withCredentials: false,
    validateStatus: (status) => status < 500 && status !== 408 && status !== 429,
  });

  /** axios enforces neither a total duration nor, on a phone, a size, so both abort the request. */
  async function fetchBytes(
    url: string,
    accept: string,
    signal: AbortSignal | undefined,
  ): Promise<{ bytes: Uint8Array; finalUrl: string } | null> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    let isTooLarge = false;
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) abortRequest();
    try {
      const response = await http.get<ArrayBuffer>(url, {
        headers: { Accept: accept },
        signal: controller.signal,
        onDownloadProgress({ loaded }) {
          isTooLarge = loaded > maxByteCount;
          if (isTooLarge) abortRequest();
        },
      });
      const bytes = new Uint8Array(response.data);
      if (response.status !== 200 || bytes.length > maxByteCount) return null;
      return { bytes, finalUrl: getFinalUrl(response) ?? url };
    } catch (cause) {
      if (isTooLarge) return null;
      throw new LinkUnreachableError('The request for a link failed', { cause });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    async fetchMetadata(url, signal) {
      const page = await fetchBytes(url, 'text/html,*/*;q=0.8', signal);
      if (!page || (isConsentPage(page.finalUrl) && !isConsentPage(url))) return NO_METADATA;
      if (detectImageFormat(page.bytes)) return { title: null, coverUrl: page.finalUrl };
      return readMetadata(page.bytes, page.finalUrl);
    },

    // Image services answer with AVIF, which is not an accepted format, unless told otherwise.
    fetchCover: async (url, signal) =>
      (await fetchBytes(url, 'image/webp,image/png,image/jpeg,*/*;q=0.5', signal))?.bytes ?? null,
  };
}
