import { Agent } from 'node:http';
import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';

const MAX_PAGE_SIZE = 200;
/** A reused connection can be closed by the server's idle timeout just as a request starts, which fails that request. */
const httpAgent = new Agent({ keepAlive: false });

interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

/** Calls the public API as one user. Name the generated types at the call: `post<Entity, NewEntity>(…)`. */
export class ApiClient {
  private readonly http: AxiosInstance;

  constructor(baseUrl: string, accessToken?: string) {
    const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
    this.http = axios.create({ baseURL: baseUrl, headers, httpAgent, proxy: false, validateStatus: null });
  }

  /** Throws with the server's error body unless the response is a success. */
  async sendRequest<Result>(config: AxiosRequestConfig): Promise<Result> {
    const { status, data } = await this.http.request<Result>(config);
    if (status >= 300) {
      throw new Error(`${config.method} ${config.url} answered ${status}: ${JSON.stringify(data)}`);
    }
    return data;
  }

  get<Result>(url: string, params?: object): Promise<Result> {
    return this.sendRequest({ method: 'GET', url, params });
  }

  post<Result = void, Body = object>(url: string, data?: Body): Promise<Result> {
    return this.sendRequest({ method: 'POST', url, data });
  }

  put<Result = void, Body = object>(url: string, data: Body): Promise<Result> {
    return this.sendRequest({ method: 'PUT', url, data });
  }

  patch<Result = void, Body = object>(url: string, data: Body): Promise<Result> {
    return this.sendRequest({ method: 'PATCH', url, data });
  }

  delete<Result = void>(url: string): Promise<Result> {
    return this.sendRequest({ method: 'DELETE', url });
  }

  /** Reads every page of a list. */
  async listAll<Item>(url: string, params?: object): Promise<Item[]> {
    const items: Item[] = [];
    let cursor: string | null | undefined;
    do {
      const page: Page<Item> = await this.get(url, { ...params, limit: MAX_PAGE_SIZE, cursor });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }
}
