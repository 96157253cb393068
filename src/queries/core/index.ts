export { useCache, type Cache } from './cache';
export { pagedKey, routeKey } from './keys';
export { useLiveUpdates, useWatch } from './live';
export { useAction, useRouteMutation } from './mutations';
export { itemsOf, usePagedQuery, useRouteQuery } from './queries';
export { useRefetchOnReturn } from './useRefetchOnReturn';
