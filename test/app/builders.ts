import { randomUUID } from 'node:crypto';
import { DAY, HOUR, ONBOARDED } from '@liftkin/domain';

export const anId = () => randomUUID();

export const fromNow = (ms = 0) => new Date(Date.now() + ms).toISOString();

export const aPage = (items = [], rest = {}) => ({ items, nextCursor: null, ...rest });

export const aPerson = (fields = {}) => ({
  id: anId(),
  displayName: 'Maya K',
  photoUrl: null,
  ...fields,
});

const training = {
  goal: 'strength',
  level: 'intermediate',
  preferredSlots: ['evening'],
  styles: [],
  helpsBeginners: false,
  bio: null,
  memberSince: 2025,
};

export const aMe = (fields = {}) => ({
  ...aPerson({ displayName: 'Sam R' }),
  ...training,
  email: 'sam@example.com',
  hasPassword: true,
  role: 'member',
  status: 'active',
  onboardingStep: ONBOARDED,
  birthDate: '1995-04-12',
  isMinor: false,
  privacy: { visibility: 'everyone', shareCheckins: false, discoverableBy: 'everyone' },
  hasArea: true,
  warnings: [],
  mailNotifications: true,
  firstStepsDismissed: false,
  ...fields,
});

export const aMatch = (fields = {}) => ({
  score: 100,
  goal: 40,
  level: 30,
  time: 30,
  sharedSlots: ['evening'],
  sharedStyles: [],
  ...fields,
});

/** Also serves as a Discover candidate, a member's profile and someone at a gym. */
export const aCard = (fields = {}) => ({
  ...aPerson(),
  ...training,
  match: aMatch(),
  relation: { state: 'none' },
  distanceBand: null,
  sharesGym: false,
  sharedGyms: [],
  canRequest: true,
  checkInStatus: null,
  ...fields,
});

export const aPackmate = (fields = {}) =>
  aCard({
    relation: { state: 'packmate', conversationId: anId(), since: fromNow(-DAY), mutual: false },
    canRequest: false,
    ...fields,
  });

export function aRequest(state = 'incoming', memberFields = {}) {
  const id = anId();
  const member = aCard({ relation: { state, requestId: id }, ...memberFields });

  return { id, createdAt: fromNow(-HOUR), member };
}

export const aGym = (fields = {}) => ({
  id: anId(),
  name: 'Northside Barbell',
  addressText: '14 Mill Lane',
  lat: 52.52,
  lng: 13.405,
  distanceM: null,
  favorite: false,
  count: 0,
  sharedBy: 0,
  ...fields,
});

export const aCheckIn = ({ gym = aGym(), ...fields } = {}) => ({
  id: anId(),
  gymId: gym.id,
  gym,
  status: null,
  startedAt: fromNow(),
  endsAt: fromNow(2 * HOUR),
  serverTime: fromNow(),
  ...fields,
});

const anAttendee = (person = aCard(), reply = 'going') => ({
  userId: person.id,
  displayName: person.displayName,
  photoUrl: person.photoUrl,
  level: person.level,
  reply,
});

export const aSession = ({ gym = aGym(), host = anAttendee(), ...fields } = {}) => ({
  id: anId(),
  hostId: host?.userId ?? anId(),
  host,
  gymId: gym.id,
  gym,
  startsAt: fromNow(DAY),
  endsAt: fromNow(DAY + HOUR),
  durationMin: 60,
  focus: 'Squat basics',
  status: 'planned',
  conversationId: anId(),
  invites: [],
  myReply: 'going',
  includesBlocked: false,
  ...fields,
});

export const aMessage = (fields = {}) => ({
  id: anId(),
  conversationId: anId(),
  seq: 1,
  senderId: anId(),
  senderName: 'Maya K',
  body: 'See you at six',
  sentAt: fromNow(),
  ...fields,
});

export const aParticipant = (fields = {}) =>
  aPerson({ deleted: false, deliveredSeq: 0, readSeq: 0, ...fields });

export const aConversation = (fields = {}) => ({
  id: anId(),
  kind: 'direct',
  sessionId: null,
  session: null,
  people: [aParticipant()],
  readOnly: false,
  myDeliveredSeq: 0,
  myReadSeq: 0,
  unreadCount: 0,
  lastMessage: null,
  activeAt: fromNow(),
  ...fields,
});

export const anInboxItem = (fields = {}) => ({
  id: anId(),
  kind: 'pack_request',
  actor: aPerson(),
  conversationId: null,
  sessionId: null,
  sessionStartsAt: null,
  droppedOut: false,
  createdAt: fromNow(),
  seen: false,
  ...fields,
});

export const aHome = (fields = {}) => ({
  checkIn: null,
  favorites: [],
  sessions: [],
  requests: [],
  requestCount: 0,
  firstSteps: {
    savedGym: false,
    sentRequest: false,
    saidHello: false,
    checkedIn: false,
    plannedSession: false,
  },
  ...fields,
});
