export function isReceived(invitation) {
  return invitation.fromRole === 'client';
}

/** A received invitation can be answered after it has expired, until it is declined. */
export function isAwaitingAnswer(invitation) {
  return isReceived(invitation) && ['pending', 'expired'].includes(invitation.status);
}

export function isAwaitingClient(invitation) {
  return !isReceived(invitation) && invitation.status === 'pending';
}
