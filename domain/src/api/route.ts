import { z } from 'zod';

/** Who may call a route. `signedIn` includes those who have not finished onboarding. */
export type Access = 'public' | 'signedIn' | 'member' | 'moderator';

type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

export interface Route {
  method: Method;
  path: string;
  access: Access;
  summary: string;
  /**
   * One flat object. Fields that the path names travel in it; the rest travel in the query
   * (GET, DELETE) or the JSON body.
   */
  input: z.ZodObject;
  /** Strips what it does not name. `noContent` is a 204. */
  output: z.ZodType;
  /** The input field that is a file. It makes the body multipart. */
  upload?: string;
}

export type RouteTable = Record<string, Route>;

/** Splits a flat input into a route's address and its query or body. */
export function addressCall({ method, path }: Route, input: object) {
  const fields = new Map<string, unknown>(Object.entries(input));

  const url = path.replace(/:(\w+)/g, (_match, field: string) => {
    const value = String(fields.get(field));
    fields.delete(field);

    return encodeURIComponent(value);
  });

  const rest = Object.fromEntries(fields);
  return method === 'GET' || method === 'DELETE'
    ? { method, url, params: rest }
    : { method, url, data: rest };
}

export const noInput = z.object({});
export const noContent = z.void();

export const pageInput = z.object({ cursor: z.string().max(200).optional() });

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
