import { getInputErrorMessage } from './fieldErrors';
import { NUMBER_TYPES } from './numberTypes';
import { MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH } from './vehicleFields';

// Rules for react-hook-form. The limits are those of the server.

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;

export const SHORT_TEXT_RULES = {
  maxLength: {
    value: MAX_SHORT_TEXT_LENGTH,
    message: getInputErrorMessage('shortText', 'too_long'),
  },
};

export const LONG_TEXT_RULES = {
  maxLength: { value: MAX_LONG_TEXT_LENGTH, message: getInputErrorMessage('longText', 'too_long') },
};

export const EMAIL_RULES = {
  ...SHORT_TEXT_RULES,
  required: 'Enter an email address.',
  pattern: {
    value: /^\s*[^\s@]+@[^\s@.]+(\.[^\s@.]+)+\s*$/,
    message: 'Enter an email address, like name@example.com.',
  },
};

export const CURRENT_PASSWORD_RULES = { required: 'Enter your password.' };

export const NEW_PASSWORD_RULES = {
  validate: {
    isLongEnough: (password) =>
      [...password].length >= MIN_PASSWORD_LENGTH ||
      `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    isShortEnough: (password) =>
      new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES || 'Use a shorter password.',
  },
};

/** Authenticator apps show a code as "123 456", and some copy it that way. */
const MFA_CODE_PATTERN = /^\s*(\d[\s-]*){6}$/;

export const MFA_CODE_RULES = {
  validate: (code) => MFA_CODE_PATTERN.test(code) || 'Enter all 6 digits.',
};

/** Returns `rules` with a check that refuses blank text with `message`. */
export function requireText(message, rules = SHORT_TEXT_RULES) {
  return { ...rules, validate: (text) => text.trim() !== '' || message };
}

/** Returns the rules of a required `NumberField` of `type`. */
export function requireNumber(type) {
  return {
    validate: (text) => {
      const { value, error } = NUMBER_TYPES[type].parseText(text);
      return value !== null || getInputErrorMessage(type, error ?? 'required');
    },
  };
}
