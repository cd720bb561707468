import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';

const DEFAULT_TIMEOUT_MS = 20_000;
const DEFAULT_MAX_RESPONSE_BYTES = 15 * 1024 * 1024;

export interface UpstreamRequest extends Omit<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'responseType'
> {
  url: string;
  signal?: AbortSignal;
  /** Limit for the whole exchange. Axios's own `timeout` does not stop a slow body. */
  timeoutMs?: number;
}

const client = axios.create({
  responseType: 'arraybuffer',
  maxContentLength: DEFAULT_MAX_RESPONSE_BYTES,
  maxRedirects: 5,
  headers: { 'User-Agent': 'Candlewire/1.0' },
});

/** Sends one request with a time limit and a limit on the decompressed size. The caller retries. */
export async function requestBytes(request: UpstreamRequest): Promise<AxiosResponse<Buffer>> {
  const { signal, timeoutMs = DEFAULT_TIMEOUT_MS, ...axiosConfig } = request;
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  try {
    return await client.request<Buffer>({
      ...axiosConfig,
      signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
    });
  } catch (error) {
    throw timeoutSignal.aborted ? new Error(`Request timed out after ${timeoutMs} ms`) : error;
  }
}

export async function requestJson<Body>(
  request: UpstreamRequest,
  schema: z.ZodType<Body>,
): Promise<Body> {
  const response = await requestBytes(request);
  return schema.parse(JSON.parse(response.data.toString()));
}
