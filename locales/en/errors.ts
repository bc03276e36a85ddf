export const errors = {
  offline: 'Needs a connection',
  unreachable: 'The museum’s server is not answering. Please try again.',
  unansweredWrite:
    'The museum’s server is not answering. This may have gone through anyway. If not, please try again.',
  server: 'Something went wrong on the museum’s server. Please try again.',
  signedOut: 'Please sign in again.',
  signedInAgain: 'This did not go through. Please try again.',
  forbidden: 'Your account is not allowed to do this.',
  notFound: 'This is no longer available.',
  conflict: 'This was changed in the meantime. Reload it and try again.',
  tooLarge: 'This is too large to send.',
  unsupportedCodec:
    'This file uses {{codec}}, which not every phone can play. Export it again, with H.264 for video and AAC for sound.',
  unsupportedType: 'This kind of file is not supported.',
  rateLimited: 'Too many attempts. Please wait a few minutes and try again.',
  invalidInput: 'Some details were not accepted. Please check them and try again.',
  unknown: 'Something went wrong. Please try again.',
  writeFailed: 'The last change could not be stored. Free some storage on this phone.',
};
