export const organizationErrors = {
  credentials_invalid: 'Wrong email or password. Try again.',
  email_in_use: 'An account with this email already exists. Sign in instead.',
  password_weak: 'Choose a longer password.',
  invite_invalid: 'That code isn’t valid for this email address. Check your invite.',
};
