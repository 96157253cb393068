import { routes, type Tokens } from '@liftkin/domain';
import axios from 'axios';
import type { KeptMail } from '../mail';
import { TEST_PASSWORD } from '../testLogins';

// Without the setting, the server that sent this page is the dev server.
const http = axios.create({ baseURL: process.env.EXPO_PUBLIC_DEV_SERVER_URL });

/** Connects or cuts a phone's own line to the API, and returns the line's address. */
export async function setLine(phone: string, connected: boolean): Promise<string> {
  const path = `/dev/lines/${encodeURIComponent(phone)}`;
  const { data } = await http.put<{ url: string }>(path, undefined, { params: { connected } });
  return data.url;
}

export async function fetchMail(): Promise<KeptMail[]> {
  const { data } = await http.get<KeptMail[]>('/dev/mail');
  return data;
}

export async function fetchTestTokens(email: string): Promise<Tokens> {
  const login = { email, password: TEST_PASSWORD };
  const { data } = await http.post<Tokens>(routes.signInWithPassword.path, login);
  return data;
}
