import { MINUTE } from '@liftkin/domain';
import { errors, jwtVerify, SignJWT } from 'jose';
import { signedOut } from '../access/standing';
import type { Context } from '../context';

const LIFETIME = 15 * MINUTE;
const ALGORITHM = 'HS256';

export function signAccessToken({ settings, now }: Context, signInId: string) {
  return new SignJWT({ sid: signInId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + LIFETIME))
    .sign(Buffer.from(settings.tokenSecret));
}

export async function readAccessToken({ settings, now }: Context, token: string) {
  try {
    const { payload } = await jwtVerify<{ sid: string; exp: number }>(
      token,
      Buffer.from(settings.tokenSecret),
      {
        algorithms: [ALGORITHM],
        currentDate: now,
      },
    );
    return { signInId: payload.sid, expiresAt: new Date(payload.exp * 1000) };
  } catch (error) {
    throw error instanceof errors.JOSEError ? signedOut() : error;
  }
}
