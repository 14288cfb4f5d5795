export const organizationErrors = {
  credentials_invalid: 'Wrong email or password. Try again.',
  email_in_use: 'An account with this email already exists. Sign in instead.',
  password_weak: 'Choose a longer password.',
  password_wrong: 'Wrong password. Try again.',
  reauthentication_required: 'Enter your password again to continue.',
  invite_invalid: 'That code isn’t valid for this email address. Check your invite.',
  invite_expired: 'That code has expired. Ask your admin to resend the invite.',
  invite_limit_reached: 'That’s too many invite emails for one day. Try again tomorrow.',
  role_unavailable: 'That role doesn’t exist in this organization.',
  last_admin: 'A transport company needs a dispatcher. Make someone else a dispatcher first.',
};
