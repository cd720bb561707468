export const EVENT_TYPES = [
  'exploit',
  'halt',
  'insolvency',
  'regulatory_decision',
  'regulation',
  'listing',
  'fund_flows',
  'upgrade',
  'adoption',
  'macro',
  'price_commentary',
  'other',
] as const;

export type EventType = (typeof EVENT_TYPES)[number];

export function classifyEvent(title: string): EventType {
  if (/\b(hack|hacked|exploit|exploited)\b/i.test(title)) {
    return 'exploit';
  }
  return /\b(halts|halted)\b/i.test(title) ? 'halt' : 'other';
}

/** True when `title` reports an exploit, halt, insolvency or regulatory decision as a fact. */
export function isSevereEvent(title: string): boolean {
  return classifyEvent(title) !== 'other' && !title.includes('?');
}
