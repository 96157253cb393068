import { ONBOARDED } from '@liftkin/domain';
import { sql } from 'drizzle-orm';
import { members } from '../db/schema';
import { Refusal } from '../refusal';
import { LAST_ADULT_BIRTH_DATE, VIEWER_IS_ADULT } from './sight';
import {
  hasAskedViewer,
  hasBlockedViewer,
  hasEverAsked,
  hasTurnedViewerDown,
  isAskedByCode,
  isBlockedByViewer,
  isPackmate,
  isViewer,
  sharesConversation,
  sharesFavorite,
  trainsBesideViewer,
} from './ties';

/*
 * Who sees whom: the one definition behind every list, count, profile, request and event.
 * Each condition is about the row of `members` in hand. Run its query with `sight(call)`.
 */

export const isActive = sql`(${members.status} = 'active' and ${members.onboardingStep} = ${sql.raw(String(ONBOARDED))})`;

export const isInViewerAgeGroup = sql`(${members.birthDate} <= ${LAST_ADULT_BIRTH_DATE}) = ${VIEWER_IS_ADULT}`;

const isUnblocked = sql`not (${isBlockedByViewer} or ${hasBlockedViewer})`;

const isOpenToEveryone = sql`${members.visibility} = 'everyone'`;

/** The floor under everything else. It is symmetric. People in one session need no more. */
export const isSeen = sql`(${isActive} and ${isUnblocked} and (${isInViewerAgeGroup} or ${isPackmate}))`;

/** Whose messages show. A deleted member's stay, without the name. */
export const isHeard = sql`(${isSeen} or ${members.status} = 'deleted' and ${isUnblocked})`;

/** Whose card and profile the viewer may open. */
export const showsCard = sql`(${isSeen} and not ${isViewer}
  and (${isOpenToEveryone} or ${isPackmate} or ${hasAskedViewer} or ${isAskedByCode}))`;

const isDiscoverable = sql`(${members.discoverableBy} = 'everyone'
  or ${members.discoverableBy} = 'same_gym' and (${sharesFavorite} or ${trainsBesideViewer}))`;

/** Whom the viewer may ask when holding their pack code. */
export const mayBeAskedByCode = sql`(${isSeen} and not ${isViewer} and not ${hasTurnedViewerDown})`;

/** Whom Discover may show. */
export const isFindable = sql`(${mayBeAskedByCode} and ${isOpenToEveryone} and ${isDiscoverable})`;

/** Who counts at the gym where they are checked in. */
export const showsAtGym = sql`(${isSeen} and not ${isViewer} and ${members.shareCheckins}
  and (${isOpenToEveryone} or ${members.visibility} = 'pack' and ${isPackmate}))`;

/** Of those, who is named: packmates from anywhere, the rest only to someone who is there too. */
export const isNamedAtGym = sql`(${isPackmate} or ${trainsBesideViewer})`;

/** Whom the viewer may ask without a code. */
export const mayBeAsked = sql`(${mayBeAskedByCode} and ${isOpenToEveryone} and (${isDiscoverable} or ${trainsBesideViewer}))`;

/** Whom the viewer may block or report. Hiding, or blocking first, must not put anyone out of reach. */
export const isKnown = sql`(not ${isViewer}
  and (${showsCard} or ${isBlockedByViewer} or ${hasEverAsked} or ${sharesConversation}))`;

/** Every reason for not seeing someone looks the same from outside. */
export const profileUnavailable = () => new Refusal('not_found', "This profile isn't available.");
