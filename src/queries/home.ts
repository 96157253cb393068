import { useRouteQuery } from './core';

export const useHome = () => useRouteQuery('getHome', {});
