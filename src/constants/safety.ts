export const SAFETY_STATUS_KINDS = ['safe', 'need_help', 'injured', 'evacuated'] as const;
export const CHECK_RESULTS = [...SAFETY_STATUS_KINDS, 'unknown', 'unreachable'] as const;

export const MAX_CONTACT_COUNT = 20;

/** Text limits, in Unicode code points. */
export const MAX_MESSAGE_LENGTH = 100;
export const MAX_NOTE_LENGTH = 100;
export const MAX_NAME_LENGTH = 40;
export const MAX_RELATION_LENGTH = 20;
