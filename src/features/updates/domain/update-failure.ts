export type UpdateFailure =
  | 'badAddress'
  | 'noConnection'
  | 'stalled'
  | 'redirected'
  | 'badStatus'
  | 'tooLarge'
  | 'notTheFeed'
  | 'badManifest'
  | 'badChecksum'
  | 'newerFormat'
  | 'badBundle'
  | 'notStored';

/** What a tunnel or a Wi-Fi login page causes, and a launch keeps quiet about. */
export function isConnectionFailure(failure: UpdateFailure): boolean {
  return ['noConnection', 'stalled', 'redirected', 'notTheFeed'].includes(
    failure,
  );
}

/** The file arrived whole, so another download of it would fail too. */
export function isFaultOfBundle(failure: UpdateFailure): boolean {
  return failure === 'badBundle' || failure === 'newerFormat';
}
