import { addressCall, routes } from '@liftkin/domain';
import axios from 'axios';
import { mapValues, retry } from 'es-toolkit';

/**
 * The API over real HTTP, with one function a route: `api.sendRequest({ toId })`.
 * A refusal is thrown as an error with its `status`, `code` and `fields`.
 */
export function apiClient(baseURL, accessToken = () => undefined) {
  return mapValues(routes, route => async (input = {}) => {
    const token = await accessToken();
    const { status, data } = await axios.request({
      ...addressCall(route, input),
      ...(route.upload && { data: axios.toFormData(input, new FormData()) }),
      baseURL,
      headers: token && { Authorization: `Bearer ${token}` },
      paramsSerializer: { indexes: null },
      proxy: false,
      validateStatus: null,
    });

    if (status >= 400) {
      throw Object.assign(new Error(data.error.message), { status, ...data.error });
    }
    return data || undefined;
  });
}

/** The refusal that a call ends in. It fails the test if the call succeeds. */
export async function refusalOf(call) {
  const [outcome] = await Promise.allSettled([call]);
  if (outcome.status === 'fulfilled') {
    throw new Error(`Not refused: ${JSON.stringify(outcome.value)}`);
  }
  if (!outcome.reason.code) throw outcome.reason;

  return { ...outcome.reason, message: outcome.reason.message };
}

/** The items of every page of a list. */
export async function everyItem(list, input = {}) {
  const { items, nextCursor } = await list(input);

  return nextCursor
    ? [...items, ...(await everyItem(list, { ...input, cursor: nextCursor }))]
    : items;
}

export const idsOf = list => (list.items ?? list).map(item => item.id);

/** `ok`, or the code of the refusal that a call ends in. */
export const outcomeOf = call =>
  call.then(
    () => 'ok',
    error => error.code ?? Promise.reject(error),
  );

/** Repeats a check until it passes, for what happens in another process or after an answer. */
export const eventually = (check, seconds = 20) =>
  retry(async () => check(), { delay: 50, retries: seconds * 20 });
