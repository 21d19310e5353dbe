// The sentence for each code with which the server, or the way to it, says no.

export const refusals = {
  already_requested: 'Already requested.',
  already_set_up: 'This account already has a PIN. Sign out, then sign in again.',
  birth_year_in_future: 'That year hasn’t begun yet.',
  child_limit: 'Maximum of 5 child profiles.',
  comment_blocked: 'Please keep comments kind and private.',
  handle_blocked: 'Please pick a kinder handle.',
  handle_taken: 'Someone already has that handle. Try another.',
  illustration_limit: 'All 9 illustrations used.',
  nickname_blocked: 'Please pick a kind nickname with no contact details in it.',
  not_found: 'That isn’t here any more.',
  offline: 'You’re offline. Try this when you’re connected again.',
  pin_locked: 'Too many tries. Wait a minute, then try again.',
  premium_required: 'Ask a grown-up to unlock more.',
  rate_limited: 'That was a lot at once. Take a little break, then try again.',
  story_deleted: 'That story has been deleted.',
  too_short: 'Write a little more first.',
  unknown: 'That didn’t work. Please try again.',
  unreachable: 'We can’t reach the server just now. Please try again.',
  wrong_code: 'That code is wrong or too old. Check it, or ask for a new one.',
  wrong_pin: 'That isn’t the PIN. Try again.',
};
