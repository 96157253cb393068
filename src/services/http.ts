import {
  addressCall,
  refusal,
  routes,
  SECOND,
  type Input,
  type Output,
  type Route,
  type RouteName,
} from '@liftkin/domain';
import axios, { AxiosError, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { ApiError, unanswered } from './ApiError';

export const TIMEOUT_MS = 15 * SECOND;
const PROBE_TIMEOUT_MS = 5 * SECOND;

interface Caller {
  accessToken: string;
  signal: AbortSignal;
}

/** Carries one call to the server. It fails with an `ApiError`. */
export interface Transport {
  send<Name extends RouteName>(
    name: Name,
    input: Input<Name>,
    caller?: Caller,
  ): Promise<Output<Name>>;
  isHealthy(): Promise<boolean>;
}

function toRequest(route: Route, input: object): AxiosRequestConfig {
  const request = addressCall(route, input);
  if (!route.upload) return request;

  const data = new FormData();
  for (const [field, file] of Object.entries(input)) data.append(field, file);

  return { ...request, data, headers: { 'Content-Type': 'multipart/form-data' } };
}

function toApiError(error: unknown) {
  if (isCancel(error)) return unanswered('signed_out');
  if (!isAxiosError(error)) return error;
  if (error.code === AxiosError.ETIMEDOUT) return unanswered('timeout');

  // Any other body comes from something in between, such as a proxy.
  const body = refusal.safeParse(error.response?.data?.error);

  return body.success ? new ApiError(body.data) : unanswered('unreachable');
}

export function createHttpTransport(apiUrl: string): Transport {
  const http = axios.create({
    baseURL: apiUrl,
    timeout: TIMEOUT_MS,
    paramsSerializer: { indexes: null },
    responseType: 'json',
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
  });

  return {
    async send(name, input, caller) {
      const request = toRequest(routes[name], input);
      const bearer = caller && { Authorization: `Bearer ${caller.accessToken}` };

      try {
        const { status, data } = await http.request({
          ...request,
          headers: { ...request.headers, ...bearer },
          signal: caller?.signal,
        });

        return status === 204 ? undefined : data;
      } catch (error) {
        throw toApiError(error);
      }
    },

    isHealthy: () =>
      http.head('/health', { timeout: PROBE_TIMEOUT_MS }).then(
        () => true,
        () => false,
      ),
  };
}
