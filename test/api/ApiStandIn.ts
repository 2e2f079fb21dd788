import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import {createHttpClient} from '../../src/api/httpClient';
import {device} from '../device';
import {
  ApiData,
  buildErrorResponse,
  type ApiRequest,
  type ApiResponse,
} from './ApiData';

export const API_URL = 'https://api.example';

/** `unreachable` fails without a response; `html` is a captive portal's page. */
type Fault = 'unreachable' | 'html' | 429 | 503;

const FAULT_RESPONSES = {
  html: {status: 200, body: '<html>Sign in to this network</html>'},
  429: buildErrorResponse(429, 'rate_limited'),
  503: buildErrorResponse(503, 'upstream_unavailable'),
};

/** The server, as an adapter of the app's own HTTP client. A URL is a path with its parameters. */
export class ApiStandIn extends ApiData {
  readonly httpClient = createHttpClient(API_URL);
  /** False makes requests succeed while NetInfo reports no connection. */
  requiresConnection = true;
  private urls: string[] = [];
  private readonly faults = new Map<string, Fault>();
  private readonly delays = new Map<string, number>();

  constructor() {
    super();
    this.httpClient.defaults.adapter = config => this.handleRequest(config);
  }

  /** Fails each later request whose URL contains `urlPart`. */
  failRequests(urlPart: string, fault: Fault): void {
    this.faults.set(urlPart, fault);
  }

  /** Delays each later response whose URL contains `urlPart`. Its body is that of the request's time. */
  delayResponses(urlPart: string, delayMs: number): void {
    this.delays.set(urlPart, delayMs);
  }

  clearFaultsAndDelays(): void {
    this.faults.clear();
    this.delays.clear();
  }

  /** Returns the requested URLs that contain `urlPart`, oldest first. */
  getRequests(urlPart = ''): string[] {
    return this.urls.filter(url => url.includes(urlPart));
  }

  clearRequests(): void {
    this.urls = [];
  }

  private async handleRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const request: ApiRequest = {
      path: config.url ?? '',
      params: config.data ? JSON.parse(config.data) : (config.params ?? {}),
    };
    const url = formatUrl(request);
    this.urls.push(url);

    const fault = findByUrl(this.faults, url);
    if (
      fault === 'unreachable' ||
      (this.requiresConnection && !device.isConnected)
    ) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = fault
      ? FAULT_RESPONSES[fault]
      : this.buildResponse(request);
    await waitForResponse(findByUrl(this.delays, url) ?? 0, config);
    return settleResponse(response, config);
  }
}

function formatUrl({path, params}: ApiRequest): string {
  const query = Object.entries(params)
    .map(([name, value]) => `${name}=${value}`)
    .join('&');
  return query ? `${path}?${query}` : path;
}

function findByUrl<Value>(
  valuesByUrlPart: Map<string, Value>,
  url: string,
): Value | undefined {
  return [...valuesByUrlPart].find(([urlPart]) => url.includes(urlPart))?.[1];
}

/** Resolves after `delayMs`, or rejects at the request's timeout or cancellation. */
function waitForResponse(
  delayMs: number,
  config: InternalAxiosRequestConfig,
): Promise<void> {
  const {timeout = Infinity, signal} = config;
  return new Promise((resolve, reject) => {
    const rejectWithCode = (code: string) =>
      reject(new AxiosError(code, code, config));
    signal?.addEventListener?.('abort', () =>
      rejectWithCode(AxiosError.ERR_CANCELED),
    );
    if (delayMs > timeout) {
      setTimeout(rejectWithCode, timeout, AxiosError.ETIMEDOUT);
    } else {
      setTimeout(resolve, delayMs);
    }
  });
}

function settleResponse(
  {status, body}: ApiResponse,
  config: InternalAxiosRequestConfig,
): AxiosResponse {
  const data = typeof body === 'string' ? body : JSON.stringify(body);
  const response = {status, statusText: '', headers: {}, config, data};
  if (status >= 400) {
    throw new AxiosError(
      `request failed with status ${status}`,
      AxiosError.ERR_BAD_RESPONSE,
      config,
      undefined,
      response,
    );
  }
  return response;
}
