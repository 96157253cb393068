export const auth = { signOut: 'Sign out' } as const;
