export const onboarding = {
  birthDate: {
    title: 'When were you born?',
    body: 'Liftkin is for people aged {{age}} and over.',
    label: 'Date of birth',
    placeholder: 'Choose a date',
    private: 'Other members never see your age or your birthday',
    final: 'You can’t change it once your profile is set up',
    minor: {
      title: 'You’ll meet people your own age',
      body: 'Members aged 16 and 17 see only each other, and adults can’t find you. When you turn 18 you’ll see adults instead, and keep your pack.',
    },
    underAge: {
      title: 'Were you born on {{date}}?',
      body: 'That makes you under {{age}}. If it’s right, we have to delete this account.',
      confirm: 'Yes, that’s right',
      cancel: 'Change the date',
    },
  },
  training: {
    title: 'How do you train?',
  },
  privacy: {
    title: 'Who can see you?',
    body: 'Here’s where you start. You can change any of it later.',
    agreement: 'Before you join',
    accept: 'I accept the community rules and the privacy notice',
    summary: 'Liftkin is for finding training partners, not dates.',
    mustAccept: 'Accept the rules and the privacy notice to join.',
    finish: 'Join Liftkin',
  },
} as const;
