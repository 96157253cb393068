import { z } from 'zod';
import { LIMITS } from '../limits';
import { withLength } from './fields';
import { noContent, noInput, type RouteTable } from './route';

const NOT_AN_ADDRESS = 'Enter an e-mail address, like sam@example.com.';
const NOT_A_CODE = `Enter the ${LIMITS.signInCode.digits}-digit code from the e-mail.`;

export const emailAddress = z
  .string(NOT_AN_ADDRESS)
  .trim()
  .toLowerCase()
  .max(254, NOT_AN_ADDRESS)
  .pipe(z.email(NOT_AN_ADDRESS));

const newPassword = withLength(z.string('Choose a password.'), LIMITS.password);

const givenPassword = z
  .string('Enter your password.')
  .min(1)
  .max(1024, 'That password is too long.');

const signInCode = z
  .string(NOT_A_CODE)
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${LIMITS.signInCode.digits}}$`), NOT_A_CODE);

const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.output<typeof tokens>;

export const authRoutes = {
  requestCode: {
    method: 'POST',
    path: '/auth/code/request',
    access: 'public',
    summary: 'E-mail a one-time code, to a known or a new address alike',
    input: z.object({ email: emailAddress }),
    output: noContent,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/code/verify',
    access: 'public',
    summary: 'Sign in with a code, creating the account if need be and setting a password if given',
    input: z.object({ email: emailAddress, code: signInCode, password: newPassword.optional() }),
    output: tokens,
  },
  signInWithPassword: {
    method: 'POST',
    path: '/auth/password',
    access: 'public',
    summary: 'Sign in with a password',
    input: z.object({ email: emailAddress, password: givenPassword }),
    output: tokens,
  },
  refreshTokens: {
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    summary: 'Trade a refresh token for a new pair',
    input: z.object({ refreshToken: z.string().max(200) }),
    output: tokens,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    access: 'signedIn',
    summary: 'Sign this device out',
    input: noInput,
    output: noContent,
  },
  signOutEverywhere: {
    method: 'POST',
    path: '/auth/sign-out-everywhere',
    access: 'signedIn',
    summary: 'Sign every device out, this one included',
    input: noInput,
    output: noContent,
  },
  setPassword: {
    method: 'PUT',
    path: '/me/password',
    access: 'signedIn',
    summary: 'Set or change the password, and sign other devices out',
    input: z.object({ currentPassword: givenPassword.optional(), password: newPassword }),
    output: noContent,
  },
} satisfies RouteTable;
