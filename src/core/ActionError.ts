export type ActionErrorCode =
  | 'alarmIsRinging'
  | 'codeMissing'
  | 'photoMissing'
  | 'proRequired'
  | 'saveFailed';

/** An action that changed nothing. The user sees the translation `errors.<code>`. */
export class ActionError extends Error {
  readonly code: ActionErrorCode;

  constructor(code: ActionErrorCode) {
    super(`Action refused with code ${code}`);
    this.code = code;
  }
}
