/** Fire and ambulance. */
export const EMERGENCY_PHONE_NUMBER = '119';

/** The national disaster message board, and its voice service. */
export const MESSAGE_BOARD_URL = 'https://www.web171.jp/';
export const MESSAGE_BOARD_PHONE_NUMBER = '171';
