import { account } from './account';
import { admin } from './admin';
import { auth } from './auth';
import { beginners } from './beginners';
import { chat } from './chat';
import { common } from './common';
import { discover } from './discover';
import { guide } from './guide';
import { gyms } from './gyms';
import { home } from './home';
import { location } from './location';
import { match } from './match';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { packs } from './packs';
import { privacy } from './privacy';
import { profile } from './profile';
import { safety } from './safety';
import { sessions } from './sessions';
import { shell } from './shell';
import { training } from './training';

export const en = {
  account,
  admin,
  auth,
  beginners,
  chat,
  common,
  discover,
  guide,
  gyms,
  home,
  location,
  match,
  notifications,
  onboarding,
  packs,
  privacy,
  profile,
  safety,
  sessions,
  shell,
  training,
} as const;
