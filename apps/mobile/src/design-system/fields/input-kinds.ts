import type { TextInputProps } from 'react-native';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard and autofill settings of each kind of text. */
export const INPUT_KINDS = {
  text: {},
  multiline: { multiline: true, textAlignVertical: 'top' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  givenName: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'given-name' },
  familyName: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'family-name' },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: {
    ...VERBATIM,
    autoComplete: 'new-password',
    passwordRules: 'minlength: 8; required: digit; allowed: ascii-printable;',
  },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  postcode: { inputMode: 'numeric', autoComplete: 'postal-code' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  identifier: { autoCapitalize: 'characters', autoCorrect: false },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  url: { ...VERBATIM, inputMode: 'url' },
} satisfies Record<string, TextInputProps>;

export type InputKind = keyof typeof INPUT_KINDS;
