export { useCache, type Cache } from './cache';
export { pagedKey, threadKey } from './keys';
export { useLiveUpdates, useWatch } from './live';
export { useAction, useRouteMutation } from './mutations';
export { dropping, droppingId, itemsOf, usePagedQuery, useRouteQuery } from './queries';
export { useRefetchOnReturn } from './useRefetchOnReturn';
