export const SIGN_OUT_REASONS = {
  /** From Settings. The only reason that also wipes the outbox and drafts. */
  REQUESTED: 'requested',
  /** From the lock screen or from account set-up, where nothing warns about unsent items. */
  SWITCH_ACCOUNT: 'switchAccount',
  EXPIRED: 'expired',
  TOO_MANY_WRONG_PASSWORDS: 'tooManyWrongPasswords',
  OFFLINE_TOO_LONG: 'offlineTooLong',
};
