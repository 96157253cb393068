import { apiClient } from './client';
import { PROFILE } from './people';
import { openSocket } from './socket';

/** Joins through the public API alone, with a code that comes by real SMTP. */
export async function signUpAt(url, smtp, email) {
  await apiClient(url).requestCode({ email });
  const { accessToken } = await apiClient(url).verifyCode({ email, code: smtp.lastCode(email) });
  const api = apiClient(url, () => accessToken);
  const { id } = await api.updateMe(PROFILE);

  return { id, email, api, accessToken, connect: () => openSocket(url, accessToken) };
}
