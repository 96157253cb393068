export const auth = {
  email: 'E-mail address',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: 'At least {{count}} characters. A few unrelated words make a good one.',
  sendCode: 'E-mail me a code',
  signIn: 'Sign in',
  signOut: 'Sign out',
  welcome: {
    title: 'Never train\nalone again.',
    body: 'Meet people near you with your goal, your level and your hours.',
    usePassword: 'Use a password',
    create: 'New here? Create an account',
    ages: 'For everyone aged {{age}} and over',
  },
  farewell: {
    under_age: 'You can’t join just yet',
    suspended: 'You can’t sign in',
  },
  passwordSignIn: {
    title: 'Welcome back',
    forgot: 'Forgot your password?',
  },
  purposes: {
    signIn: { eyebrow: 'One-time code', submit: 'Continue' },
    create: {
      eyebrow: 'Create an account',
      title: 'What’s your e-mail?',
      body: 'We’ll send a code to check that it’s yours. Other members never see it.',
      submit: 'Create account',
    },
    reset: {
      eyebrow: 'Reset your password',
      title: 'It happens to us all',
      body: 'We’ll e-mail you a code, and then you can choose a new password.',
      submit: 'Save and sign in',
    },
  },
  code: {
    title: 'Check your e-mail',
    body: 'We sent a code to {{email}}. It works for {{minutes}} minutes.',
    label: 'Six-digit code',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{seconds}} s',
    resent: 'A new code is on its way',
    junk: 'Nothing there? Look in your junk folder.',
  },
} as const;
