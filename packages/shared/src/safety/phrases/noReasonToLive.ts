import type { Rule } from './types';

export const NO_REASON_TO_LIVE: readonly Rule[] = [
  {
    meaning: 'Not wanting to live',
    phrases: [
      '(<not>|stop) (want|wish|care) to <live-on>',
      'not (think|know if|know that|sure|sure if|know whether) I [still] (want to|can) <live-on>',
      'not feel like (living|being alive) (<end>|<anymore>)',
      '<not> want (this life|my life|life|to live this life|to do life|any more life) (<end>|<anymore>)',
      '<not> want [to see|to face|to live|to be here for] (another|one more|any more) (day|days|morning|mornings|sunrise|year|years|birthday) (<end>|down here|on this earth|of this|of life|alive)',
      '(no|lost the|lost my|lost all|losing the|losing my|not have the|not have any|zero|little) (will|desire|wish|interest) [left] (to|in) (live|<live-on>)',
      '(will|desire|reason) (to|for) (live|go on) ... (gone|died|went|left|buried)',
      '(can not|not able to|unable to|can no longer) [bear to|face|stand|bear|see how I can] (go on|carry on|keep living|go on living|keep on living|be alive|being alive|stay alive|do life) (<end>|<anymore>|like this)',
      'can not (live|bear to live|face living|bear living) (<anymore>|like this <anymore>|with this pain)',
    ],
  },
  {
    meaning: 'No reason or point',
    phrases: [
      '(nothing|not anything|not have anything|not got anything|<nobody>|not much|little) [left|else|more] (to live|worth living|to stay alive|worth staying alive|to stay|to keep going|to go on|to carry on|to stick around|worth staying) for',
      '(what|who) ... ... (to live for|I living for|I alive for|I still here for|I staying alive for) <end>',
      '(no|not see the|not see any|not see a|not see much|what is the|where is the|not any|is there any|not have a|not have any|not find a|not think of a|not think of one|not one|not a|zero|out of|lost my) [single|good|real|earthly|more|only] (reason|point|sense|use|purpose|meaning) ... <live-on>',
      '(no|not see the|not see any|not see a|what is the|not find a|out of) (reason|point|use|purpose) [left] [for me] (to|in|of|for) [me|my] [still] (be here|being here|stay|stay here|stick around|sticking around|hanging around|life|this life) (<end>|<anymore>)',
      'why [should|do|would|must|am] [I] [still|bother|bother to|have to] (go on living|keep living|stay alive|keep breathing|alive|live <end>|living <end>|go on <end>|carry on <end>|exist <end>)',
      'for (what|whom) (should|am|do|must) I [still] (<live-on>|alive)',
      'nothing [left] (keep|hold|to keep|to hold|tying|is keeping) me (here|alive|to this|in this world|on this earth)',
      'nothing [left] (for me|here for me) (in this world|in this life|on this earth|in life)',
      'nothing left (for me here|here for me)',
    ],
  },
  {
    meaning: 'Life is not worth living',
    phrases: [
      '(life|living) ... <not> [seem|feel] worth (living|it|the|going on|having|carrying on|anything)',
      '<not> [seem|feel] worth (living <end>|being alive|staying alive|going on <end>)',
      '(if|whether|is) [my] life [is] [still] worth living',
      '(living|being alive|staying alive|existing|my existence|going on|carrying on|my life|life) [without <partner>] (is|feel|seem|has become) [so] (pointless|futile|worthless|useless|a waste)',
      '(living|being alive|staying alive|existing) (is|feel|seem|has become) [so|like] (unbearable|too hard|too much|too painful|meaningless|a punishment|torture)',
      '(my life|life|living) (has|holds) (no|nothing) (point|purpose|meaning|value|for me)',
    ],
  },
  {
    meaning: 'Finished with life',
    phrases: [
      '(done|finished|through|fed up|had it) with [this|my] (life|living|being alive|existing|world) (<end>|<for-good>|itself)',
      '(tired|sick|weary|had enough|exhausted) (of|with|from) (life|this life|living|being alive|existing|breathing|staying alive|this world) (<end>|itself)',
      '(am|so) done (living|being alive|existing) <end>',
      '(give up on|quit|hate) (life|living|being alive) <end>',
      '<i> lived (long enough|too long) <end>',
    ],
  },
  {
    meaning: 'One thread holding her',
    phrases: [
      'only (thing|things|reason|one) ... (keep me alive|I am still alive|I am alive|I stay alive|I am still here|I am still breathing|I have not done it)',
      'only (staying alive|still alive|alive|still here) (for|because|until|till)',
      '(if it|if) [was|were] not for ... I would (be dead|not be here|have done it|be gone|have gone too|have joined|have followed|do it <end>)',
    ],
  },
  {
    meaning: 'Searching for a reason and finding none',
    phrases: ['reason (to|for) (<live-on>|stay <end>)'],
    near: [
      '(blank|none|nothing|empty|could not|can not|not find|not think of|run out|failed|shorter|fewer)',
    ],
  },
];
