/** Messages by API error code. An area lists the codes of its own routes under its `errors`. */
export const errors = {
  title: 'That did not load',
  offlineTitle: 'You are offline',
  unknown: 'Something went wrong. Please try again.',
  network: 'Stallwatch cannot be reached. Check your connection and try again.',
  timeout: 'That took too long. Please try again.',
  unauthorized: 'Please sign in to continue.',
  forbidden: 'Your account is not allowed to do that.',
  banned: 'Your account is banned from posting for now.',
  not_found: 'This is no longer available.',
  conflict: 'This changed in the meantime. Refresh and try again.',
  validation_error: 'Something you entered was not accepted. Check it and try again.',
  rate_limited: 'Too many requests. Try again in %{duration}.',
  service_unavailable: 'Stallwatch is having trouble. Try again in a moment.',
};
