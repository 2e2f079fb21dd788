import axios, {type AxiosInstance} from 'axios';

/** A slower request counts as failed, and the screen falls back to saved data. */
const REQUEST_TIMEOUT_MS = 8_000;

export function createHttpClient(baseUrl: string): AxiosInstance {
  return axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // By default, axios returns a body that is not JSON, such as a captive portal's page, as a string.
    responseType: 'json',
    transitional: {silentJSONParsing: false, clarifyTimeoutError: true},
  });
}
