import {
  AUTHORITY_PATTERN,
  COLUMN_PATTERN,
  DECISION_PATTERN,
  EXPLOIT_REPORT_PATTERN,
  HALT_REPORT_PATTERN,
  INSOLVENCY_REPORT_PATTERN,
  NON_REPORT_PATTERNS,
  THIRD_PARTY_PATTERN,
  TOPIC_PATTERNS,
} from './lexicons/event-terms.js';
import { splitWords } from './stems.js';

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

const DECISION_REPORT_PATTERN = new RegExp(
  `${AUTHORITY_PATTERN.source} (?:\\w+ly |just )?${DECISION_PATTERN.source}`,
);

const SEVERE_REPORT_PATTERNS = [
  EXPLOIT_REPORT_PATTERN,
  HALT_REPORT_PATTERN,
  INSOLVENCY_REPORT_PATTERN,
  DECISION_REPORT_PATTERN,
];

/** In order of precedence. */
const EVENT_RULES: [EventType, RegExp][] = [
  ['price_commentary', COLUMN_PATTERN],
  ['regulatory_decision', DECISION_REPORT_PATTERN],
  ['exploit', TOPIC_PATTERNS.exploit],
  ['insolvency', INSOLVENCY_REPORT_PATTERN],
  ['insolvency', TOPIC_PATTERNS.insolvency],
  ['halt', HALT_REPORT_PATTERN],
  ['halt', TOPIC_PATTERNS.halt],
  ['regulation', TOPIC_PATTERNS.regulation],
  ['listing', TOPIC_PATTERNS.listing],
  ['fund_flows', TOPIC_PATTERNS.fundFlows],
  ['upgrade', TOPIC_PATTERNS.upgrade],
  ['macro', TOPIC_PATTERNS.macro],
  ['adoption', TOPIC_PATTERNS.adoption],
  ['price_commentary', TOPIC_PATTERNS.priceMove],
];

/** What follows these words is background: "Ether slides after exchange is hacked". */
const BACKGROUND_CLAUSE_PATTERN = /\b(?:after|amid|amidst|as|before|despite|following|since)\b.*/;

/** Bounds the backtracking of the patterns, which is polynomial in the word count. */
const MAX_WORD_COUNT = 50;

function normalizeTitle(title: string): string {
  return splitWords(title).slice(0, MAX_WORD_COUNT).join(' ');
}

function getMainClause(title: string): string {
  return normalizeTitle(title).replace(BACKGROUND_CLAUSE_PATTERN, '');
}

/** Returns the topic of `title`, whether it reports, questions or recalls the event. */
export function classifyEvent(title: string): EventType {
  const text = normalizeTitle(title);
  return EVENT_RULES.find(([, pattern]) => pattern.test(text))?.[0] ?? 'other';
}

export function isRecurringColumn(title: string): boolean {
  return COLUMN_PATTERN.test(normalizeTitle(title));
}

export function isSpeculation(title: string): boolean {
  return title.includes('?') || NON_REPORT_PATTERNS.speculation.test(normalizeTitle(title));
}

/** True when `title` reports an exploit, halt, insolvency or regulatory decision as a new fact. */
export function isSevereReport(title: string): boolean {
  if (title.includes('?') || isRecurringColumn(title)) {
    return false;
  }
  const mainClause = getMainClause(title);
  const matchesMainClause = (pattern: RegExp): boolean => pattern.test(mainClause);
  return (
    SEVERE_REPORT_PATTERNS.some(matchesMainClause) &&
    !Object.values(NON_REPORT_PATTERNS).some(matchesMainClause)
  );
}

/** True for a severe report, unless its coin only qualifies the affected project: "Solana DEX". */
export function isSevereEvent(title: string): boolean {
  return isSevereReport(title) && !THIRD_PARTY_PATTERN.test(getMainClause(title));
}
