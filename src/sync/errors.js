/** A refusal that arises on the device. Like ApiError, its `message` is text for the user. */
export class SyncError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'SyncError';
    this.code = code;
    this.fields = {};
  }
}

export function throwStorageError(cause) {
  throw new SyncError(
    'storage_full',
    'Not saved: this device is out of storage. Free up some space and try again.',
    { cause },
  );
}
