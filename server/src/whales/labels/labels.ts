export const UNKNOWN_LABEL = 'unknown';
export const MINT_LABEL = 'mint';
export const BURN_LABEL = 'burn';

/** Every other label is the name of an exchange. */
export const RESERVED_LABELS = [UNKNOWN_LABEL, MINT_LABEL, BURN_LABEL];
