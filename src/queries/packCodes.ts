import { useRouteMutation, useRouteQuery } from './core';

export const usePackCode = () => useRouteQuery('getPackCode', {});

export const useCreatePackCode = () =>
  useRouteMutation('createPackCode', {
    onSuccess: (current, _input, cache) => cache.set('getPackCode', {}, { current }),
  });

export const useRevokePackCode = () =>
  useRouteMutation('revokePackCode', {
    onSuccess: (_nothing, _input, cache) => cache.set('getPackCode', {}, { current: null }),
  });

/** A wrong code counts as a guess, so a code is tried only when the member says so. */
export const useLookUpPackCode = () =>
  useRouteMutation('lookUpPackCode', {
    quiet: true,
    onSuccess: (owner, input, cache) => cache.set('lookUpPackCode', input, owner),
  });

/** Follows the owner of a code that has been looked up, for as long as the code works. */
export const useCodeOwner = (code: string) =>
  useRouteQuery('lookUpPackCode', { code }, { enabled: ({ state }) => state.status === 'success' });
