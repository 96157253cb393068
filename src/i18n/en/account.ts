export const account = {
  title: 'Account and data',
  export: { title: 'Download my data', body: 'Everything we hold about you, as a JSON file' },
  everywhere: {
    title: 'Sign out everywhere',
    body: 'For a lost or shared phone',
    question: 'Sign out on every device?',
    consequence: 'That includes this one. Messages that haven’t been sent yet are deleted.',
  },
  delete: {
    title: 'Delete account',
    body: 'This happens at once, and can’t be undone.',
    erased: 'Your profile, photo, e-mail address, check-ins, favourites and requests are erased.',
    sessions: 'You leave every pack, and the sessions you host are cancelled.',
    messages:
      'Messages you sent stay in others’ chats, from “Deleted member”, unless you erase them below.',
    eraseMessages: 'Erase the text of my messages too',
    submit: 'Delete my account',
    question: 'Delete your account for good?',
    consequence:
      'Nothing can be brought back. You can join again with {{email}}, starting from scratch.',
    confirm: 'Delete for good',
    done: 'Your account has been deleted. Thanks for training with us.',
  },
} as const;
