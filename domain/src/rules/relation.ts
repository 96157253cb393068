import type { Relation } from '../api/cards';

type RelationState = Relation['state'];
export type RelationAction = 'send' | 'accept' | 'decline' | 'cancel' | 'remove';

const TRANSITIONS: Record<RelationState, Partial<Record<RelationAction, RelationState>>> = {
  none: { send: 'outgoing' },
  outgoing: { cancel: 'none' },
  incoming: { accept: 'packmate', send: 'packmate', decline: 'none' },
  packmate: { remove: 'none' },
};

/** Where a member's action takes their relation to another. One that doesn't apply changes nothing. */
export function nextRelation(state: RelationState, action: RelationAction) {
  return TRANSITIONS[state][action] ?? state;
}
