import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Permission } from '../services/device';

type Subject = 'location' | 'notifications';

const keyOf = (subject: Subject) => `device.refused.${subject}`;

export function rememberAnswer(subject: Subject, granted: boolean) {
  const key = keyOf(subject);

  return granted ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, 'true');
}

/** Android reports a refusal and a question never asked alike, so the answer is kept here. */
export async function deniedOrUnasked(subject: Subject): Promise<Permission> {
  return (await AsyncStorage.getItem(keyOf(subject))) ? 'denied' : 'unasked';
}
