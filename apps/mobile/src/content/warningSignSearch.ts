import { i18n } from '../i18n';
import type { ArticleAudience } from './articles';
import { splitWords } from './searchTerms';

export interface WarningSigns {
  emergency: string[];
  urgent: string[];
}

/** The lists of "When to call your midwife" that apply to each audience. */
const SIGN_LIST_KEYS = {
  pregnancy: ['pregnancy'],
  newParents: ['afterBirth', 'newborn'],
  loss: ['loss'],
} as const;

/** `query` tests the query in lower case without punctuation. `sign` selects the signs to show. */
const SYMPTOM_PATTERNS: { query: RegExp; sign: RegExp }[] = [
  { query: /^(?!.*(gum|nose)).*(bleed|spotting|\bblood$|clot(s|$))/, sign: /bleeding|clots/i },
  {
    query: /\b(no|not|less|fewer|reduced|decreased|stopped|\w+nt)\b.*\b(mov|kick)|(mov|kick).*less/,
    sign: /baby moves|floppy/i,
  },
  { query: /waters? (\w+ )?br[eo]|leaking (fluid|water)|fluid leak/, sign: /fluid leaking/i },
  { query: /chest (pain|hurt)|(cant|not|short of|trouble) breath|breathless/, sign: /breath/i },
  { query: /(tummy|stomach|belly|abdominal) ?(pain|ache|hurt)|cramp/, sign: /tummy pain|cramps/i },
  { query: /headache|migraine|vision|blurr|rib pain/, sign: /headache/i },
  { query: /swollen|swelling|(leg|calf) (pain|hurt)/, sign: /swelling|swollen/i },
  { query: /fever|temperature/, sign: /temperature/i },
  { query: /faint|dizz|collaps|seizure|convuls|passed out/, sign: /fainting|a fit/i },
  { query: /\bitch/, sign: /itching/i },
  { query: /\b(fell|fallen|a fall|accident|crash)\b|^fall$/, sign: /a fall/i },
  { query: /\buti\b|(burn|sting|hurt|pain).*\b(pee|wee|urin)(ing|at\w+)?\b/, sign: /you wee/i },
  { query: /\bkeep\b.*\bdown\b/, sign: /being sick/i },
  { query: /suicid|self ?harm|(kill|hurt|harm)\w* (myself|my baby)|want to die/, sign: /harming/i },
  { query: /\b(not|wont|isnt) (feed|eat)/, sign: /not feeding/i },
  { query: /floppy|limp|wont wake|\bblue\b/, sign: /floppy|blue/i },
  { query: /jaundi|yellow/, sign: /yellow/i },
];

/** Returns the warning signs of `audience` that concern a symptom named in `query`. */
export function findWarningSigns(query: string, audience: ArticleAudience): WarningSigns {
  const plainQuery = splitWords(query).join(' ');
  const symptoms = SYMPTOM_PATTERNS.filter((symptom) => symptom.query.test(plainQuery));
  const isMatch = (text: string): boolean => symptoms.some(({ sign }) => sign.test(text));
  const signLists = SIGN_LIST_KEYS[audience].map((key) =>
    i18n.t(`help.signs.${key}`, { returnObjects: true }),
  );
  return {
    emergency: signLists.flatMap(({ emergency }) => emergency).filter(isMatch),
    urgent: signLists.flatMap(({ urgent }) => urgent).filter(isMatch),
  };
}
