import { type AxiosResponse, create as createAxios } from 'axios';
import { recordServerTime, setServerReachable } from '@/stores/connection-store';
import { ApiError } from './api-error';
import type { RequestOptions, ResponseBody, Route } from './routes';
import type { ErrorBody } from './schema';

const REQUEST_TIMEOUT_MS = 10_000;

export interface ApiClient {
  /** Rejects with an `ApiError`. */
  request<R extends Route>(route: R, options?: RequestOptions<R>): Promise<ResponseBody<R>>;
}

interface ApiClientOptions {
  baseUrl: string;
  getSessionToken: () => string | null;
  /** Called when the server answers the current session's token with 401. */
  onSessionRejected: (error: ApiError) => void;
}

export function createApiClient({
  baseUrl,
  getSessionToken,
  onSessionRejected,
}: ApiClientOptions): ApiClient {
  const http = createAxios({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, validateStatus: null });

  return {
    async request(route, { path, query, body, token = getSessionToken() } = {}) {
      const [method, pathTemplate = ''] = route.split(' ');
      const response = await http
        .request({
          method,
          url: fillPathTemplate(pathTemplate, path ?? {}),
          params: query,
          data: body,
          headers: token === null ? {} : { Authorization: `Bearer ${token}` },
        })
        .catch(() => null);

      setServerReachable(response !== null);
      if (response === null) {
        throw new ApiError('network');
      }
      recordServerTime(response.headers.date);
      if (response.status < 300) {
        return response.data;
      }
      const error = toApiError(response);
      if (response.status === 401 && token !== null && token === getSessionToken()) {
        onSessionRejected(error);
      }
      throw error;
    },
  };
}

function fillPathTemplate(template: string, values: Record<string, string>): string {
  return template.replace(/{(\w+)}/g, (_placeholder, name: string) =>
    encodeURIComponent(values[name] ?? ''),
  );
}

/** The body may be a proxy's error page instead of an `ErrorBody`. */
function toApiError({ status, data, headers }: AxiosResponse<Partial<ErrorBody> | null>): ApiError {
  const retryAfterSeconds = Number(headers['retry-after']);
  return new ApiError(data?.code ?? 'service_unavailable', {
    statusCode: status,
    field: data?.field,
    retryAfterMs: retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : undefined,
  });
}
