import axios from 'axios';
import { errorReply } from '#core/schemas/common.js';
import { SECOND } from '#core/time.js';
import { API_URL } from '../env';
import { failure, NO_REPLY, SERVER_ERROR } from './failure';

export const http = axios.create({ baseURL: API_URL, timeout: 20 * SECOND, validateStatus: null });

function readRefusal({ status, data }) {
  const error = errorReply.safeParse(data).data?.error;
  if (error) return failure(status, error.code, error.values);
  // Not the server's own words: a proxy's, perhaps.
  return failure(status, status === 429 ? 'rateLimited' : SERVER_ERROR.code);
}

/** Sends an axios request. Resolves with the reply as `schema` reads it; rejects with a failure. */
export async function send({ schema, token, headers, ...config }) {
  const response = await http
    .request({ ...config, headers: { ...headers, Authorization: token && `Bearer ${token}` } })
    .catch(() => Promise.reject(NO_REPLY));
  if (response.status >= 300) throw readRefusal(response);
  if (!schema) return response.data;
  const reply = schema.safeParse(response.data);
  if (!reply.success) throw SERVER_ERROR;
  return reply.data;
}
