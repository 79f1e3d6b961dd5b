import { errorReplySchema, fail, ok, type Refusal, type Result } from '@turboprop/domain';
import { readReply } from '@turboprop/sync';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { API_URL } from './api-url';
import { noteServerTime } from './clock.ts';

export const CONNECTION_NEEDED = 'Connection needed';

export const http = axios.create({ baseURL: API_URL, timeout: 30_000 });

type Call = [
  method: 'GET' | 'POST' | 'PUT' | 'DELETE',
  path: string,
  body?: unknown,
  config?: AxiosRequestConfig,
];

export interface Api {
  request(...call: Call): Promise<Result<unknown>>;
  /** A request whose reply is checked against `schema`. */
  call<T>(schema: z.ZodType<T>, ...call: Call): Promise<Result<T>>;
}

interface Credentials {
  token(): string | null;
  onReply?(serverTime: number | undefined): void;
  onRejected?(token: string | null, refusal: Refusal): Promise<void>;
}

function refusalOf(error: unknown): Refusal {
  if (!isAxiosError(error)) throw error;
  if (!error.response) return fail({ kind: 'offline', message: CONNECTION_NEEDED });
  const { status, data } = error.response;
  const { message, code } = errorReplySchema.safeParse(data).data?.error ?? {
    message: `The server could not answer (error ${status}). Try again in a moment.`,
  };
  return fail({ kind: status === 401 ? 'unauthorized' : 'server', message, status, code });
}

export function createApi(credentials?: Credentials): Api {
  const request: Api['request'] = async (method, url, data, config) => {
    const token = credentials?.token() ?? null;
    const headers = {
      Accept: 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    };
    try {
      const reply = await http.request({ ...config, method, url, data, headers });
      const serverTime = Date.parse(String(reply.headers['date'])) || undefined;
      if (serverTime) noteServerTime(serverTime);
      credentials?.onReply?.(serverTime);
      return ok(reply.data);
    } catch (error) {
      const refusal = refusalOf(error);
      if (refusal.error.kind === 'unauthorized') await credentials?.onRejected?.(token, refusal);
      return refusal;
    }
  };
  return {
    request,
    call: async (schema, ...call) => readReply(schema, await request(...call)),
  };
}

/** For calls that need no account. */
export const publicApi = createApi();
