import { LIMITS } from './limits';

interface Policy {
  title: string;
  sections: { heading: string; paragraphs: string[] }[];
}

export const POLICY_NAMES = ['rules', 'privacy', 'delete-account'] as const;
export type PolicyName = (typeof POLICY_NAMES)[number];

const section = (heading: string, ...paragraphs: string[]) => ({ heading, paragraphs });

const { age, discover, keptDays } = LIMITS;

const WHAT_DELETION_DOES = [
  'Deleting your account erases your profile, e-mail address, photo, area, check-ins, favourites, requests and sign-ins at once, and cancels the sessions that you host.',
  'Your messages stay with the people you sent them to, from “Deleted member”, unless you choose to erase their text too. Gyms that you added stay listed. A report about you keeps its copy of what was reported.',
];

/** The app shows these, and the server publishes them as pages. */
export const POLICIES: Record<PolicyName, Policy> = {
  rules: {
    title: 'Community rules',
    sections: [
      section(
        'Training partners, not dates',
        'Liftkin is for finding someone to train with. Don’t flirt, comment on anyone’s body or send anything sexual.',
      ),
      section(
        'Be decent',
        'No harassment, threats or hate. If someone declines or doesn’t answer, leave it there. Never use a check-in to follow or corner someone.',
      ),
      section(
        'Be yourself',
        'Use your own name, photo and age. Add only real gyms, and never a home. Don’t advertise, recruit or sell, whether it’s coaching, supplements or drugs.',
      ),
      section(
        'Child safety',
        `You must be ${age.minimum} or over. Members under ${age.adult} and adults can’t find each other, and lying about your age to get round that ends your account.`,
        'Sexual content involving anyone under 18, grooming and every other form of child abuse or exploitation are forbidden. Reports that involve a minor go to the front of the queue. If a child is in danger, call the police first.',
      ),
      section(
        'Look after yourself',
        'We don’t check anyone’s identity or age. Meet in the gym, at a staffed hour. A partner isn’t a coach or a doctor, and you decide what you lift.',
      ),
      section(
        'When something is wrong',
        'You can block or report from any profile, chat or message, and the other person isn’t told. Moderators can warn, remove a photo, hide a gym or suspend an account.',
      ),
    ],
  },
  privacy: {
    title: 'Privacy notice',
    sections: [
      section(
        'What we keep',
        'Your e-mail address, date of birth, profile, photo and settings, when you last opened the app, and a hash of your password if you set one.',
        'What you do here: favourites, gyms you add, check-ins, skips, requests, your pack, messages, sessions, blocks, reports, notifications and the devices you’re signed in on. Messages are stored on our server and aren’t end-to-end encrypted.',
      ),
      section(
        'Your location',
        'Liftkin reads your position only while you use Discover or a gym screen, and never in the background. For Discover we keep a 1 km square, not the spot. For a gym search or a check-in your position is compared with the gyms’ and then discarded.',
        'If you add a gym, its pin is the place where you stood, and is public.',
      ),
      section(
        'What other members see',
        'Your name, photo, training details, bio, the year you joined, gyms you both saved and a rough distance, as far as your privacy settings allow. Check-ins are private until you share them.',
        'They never see your e-mail address, date of birth, position, arrival time, past check-ins or when you were last active. In a chat, they see whether a message has reached you and been read.',
      ),
      section(
        'Who else sees anything',
        'Moderators see what is reported: the profile or gym, or the message with a few on either side. Our mail server handles your address to send you codes and, unless you switch them off, notes about what you’ve missed.',
        'If the app fails, Sentry may be sent the kind of error and where in the code it happened, with no message text or location. There are no adverts or trackers, and we sell nothing.',
      ),
      section(
        'For how long',
        `Check-ins and notifications are erased after ${keptDays.activity} days, and your area after ${discover.idleDays} days without opening the app. A report that has been decided is erased ${keptDays.reports} days after it was made. Moderators’ decisions are kept. The rest stays until you delete it or your account.`,
      ),
      section(
        'Your choices',
        'Under My profile you can change who sees you, download your data and delete your account.',
        ...WHAT_DELETION_DOES,
      ),
    ],
  },
  'delete-account': {
    title: 'Delete your account',
    sections: [
      section(
        'In the app',
        'On Home, tap your picture, then Account and data, then Delete account. You don’t need a password.',
      ),
      section(
        'Without the app',
        'Write to us from the address that you signed up with, and we’ll delete it for you.',
      ),
      section('What happens', ...WHAT_DELETION_DOES),
    ],
  },
};
