import type { WordClasses } from '../types';

export const GRAMMAR: WordClasses = {
  '<auxiliary>': [
    '(am|is|are|was|were|be|have|do|keep|start|start to|begin to|begun to|used to)',
    '(will|would|could|can|might|may|must|should|shall|going to|about to|ought to|as well)',
    '(always|often|sometimes|still|now|so|too|also|only|both|all|already|nearly|almost|half|soon|sure|fair|am after|gladly|happily|easily)',
  ],
  '<auxiliaries>': ['<auxiliary> [<auxiliary>] [<auxiliary>]'],
  '<i>': ['(I|part of me|<start> me) [<auxiliaries>|find <myself>|catch <myself>]'],
  // Diaries often leave the subject out: "Wish I was dead."
  '<i-or-implied>': ['<i>', '<start> [<auxiliaries>]'],
  '<myself>': ['(myself|my self|my own self)'],
  '<not>': ['(not|never|no longer|nowhere near)'],
  '<nobody>': [
    '(nobody|no one|not a soul|not one person|none of them|not think anyone|doubt anyone)',
  ],
  '<said>': [
    '(say|tell|write|whisper|beg|ask|groan|moan|mutter|sigh|announce|declare|insist|repeat|sing|sang|grumble|gasp|sob|yell|shout|scream|cry|joke|text|read|wail)',
  ],

  '<number>': [
    '(<digits>|two|three|four|five|six|seven|eight|nine|ten|fifteen|twenty|thirty|forty|fifty|hundred)',
  ],
  '<anymore>': [
    '(anymore|further|any further|any more|any longer|no more|much longer|at all|another day|a day longer|one more day)',
  ],
  '<for-good>': ['(for good|forever|permanently|for keeps|once and for all|altogether|for always)'],
  '<soon>': [
    '(soon|sooner|tonight|tomorrow|shortly|early|this week|this weekend|before long|in a few days|this night|directly)',
  ],
  '<date>': [
    '(monday|tuesday|wednesday|thursday|friday|saturday|sunday|tonight|tomorrow|morning|then)',
    '(january|february|march|april|may|june|july|august|september|october|november|december)',
    '[the|this|next|another] (christmas|easter|diwali|thanksgiving|hogmanay|spring|summer|autumn|fall|winter|new year|harvest)',
    '(the|this|next|another) (week|weekend|month|year|morning|sunrise)',
    '(the|his|her|our|my|your|another) [next|wedding|first] (anniversary|birthday|wedding|christening)',
  ],
  '<eventually>': [
    '(one day|someday|eventually|when my time|when the time|when it is my|when my turn|good time|own time|not yet|no hurry|no rush|until then|when <god>)',
    '(years from now|long time from now|not for a long|not for years|not for a while|not anytime soon|not any time soon|long way off|years off|in the meantime|meanwhile|have to wait <end>|have to wait a|can wait|years yet|while yet|old age <end>|ripe old)',
  ],

  '<double-negative>': [
    '(can not|could not|will not|would not|not going to) (promise|guarantee|swear|say|pretend|claim|tell|be sure) [you|her|him|them|the <relative>] [that] (<i> <not>|not to|it has not)',
    '(not sure|not know that|not entirely sure|not certain|not saying|never said|not that|not as if|not as though|not like|not think|not true|not mean|not see why|nothing to say|wish I could say|lie if I said|lie to say|untrue to say) [that] <i> <not>',
    '(not|never|hardly|barely|scarcely) [think there is been|think there has been|been] [a|an|one|a single] (day|night|hour|morning|week) [go by|pass] [that|when|where] <i> not',
  ],
  '<denial-link>': [
    '(<auxiliary>|to|of|about|on|any|a|once|have I|did I|would I|for a moment|for a second|for one moment|at all|remotely|in the least|in any way|the type|one to|the sort|someone who)',
    '(think|feel|want|wish|plan|intend|intention|consider|contemplate|dream|try|urge|go and|look|like|tempt|ready|dare|desire)',
  ],
  '<subject-link>': [
    '(<auxiliary>|not|never|rather|a|an|the|there was|once|first|long|clearly|those|such|with)',
    '(feel|talk|spoke|think|try|threaten|want|plan|choose|decide|say|see|seem|became|get|struggle|battle|suffer|hide|admit|mention|believe|mean|lose|fought|look up|tell me|tell him|tell her|tell them|tell the <relative>) [to|of|about]',
  ],
  '<subject-links>': ['<subject-link> [<subject-link>] [<subject-link>] [<subject-link>]'],
};
