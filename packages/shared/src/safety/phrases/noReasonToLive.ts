import type { Rule } from './types';

export const NO_REASON_TO_LIVE: readonly Rule[] = [
  {
    meaning: 'Not wanting to live',
    phrases: [
      '(<not>|stop) [much|exactly] (want|wish|care|desire|intend|choose|feel like|feel|care about|care for) [to] [have to] (<live-on>|<life>|my life <end>|any life <end>)',
      '(<not>|stop) (want|wish|desire) [to] (grow any older|get any older|be here|be around|stay here|wake|wake up|stay behind|stay down here|stick around) (<end>|<anymore>|tomorrow <end>|in the morning <end>|the morn|to find out|to see it <end>)',
      'not (think|know if|know that|sure|sure if|know whether|see why|think why|see how|know why|know how long|know how much longer|say) I [still] (want to|can|should|could|would|bother) (<live-on>|be here <end>|hold on <end>)',
      '<not> (want|wish|care) [to see|to face|to live|to be here for|to live to see] (another|one more|any more|a|the rest of my) (day|morning|sunrise|year|birthday|tomorrow|future|life|winter|spring) (<end>|down here|on this earth|of this|of life|alive)',
      '(no|lose|not have|zero|little) [the|my|any|all|all the|every] (will|desire|wish|interest|appetite|heart|mind) [left] (to|in|for) (live|<live-on>)',
      '(will|desire|reason|wish) (to|for) (live|go on) ... (gone|died|dead|went|left|buried)',
      '(I will not|I shall not|decide not to|refuse to) (go on|carry on|live on|go on living|keep living) <end>',
      'how (long|much longer|many more years) (must I|do I have to|have I got to) (live|stay alive|go on|stay here) <end>',
      '(can not|not able to|unable to|can no longer|not want to) [bear to|face|stand|bear|do|take|handle|manage|thole|bother|be bothered] [this] (stay here without|go on <end>|carry on <end>|go on <anymore>|carry on <anymore>|go on like this|carry on like this|go on living|keep living|live <anymore>|live with this pain|another day alive|another week alive|<life>)',
      '<not> (want|wish|care) to live (for anyone|them|it|through|to see|to be|that long|long|longer|for another|another|the rest of it|past|out my|out the|for anything)',
      '(no|nothing|not) ... ... I want to (be alive|live|be here|stay alive|be around|stick around) (for|to see)',
      '(not intend to|not plan to|not mean to|no intention of|refuse to|not want to) (outlive|survive) (<partner> <end>|<partner> by|this|it <end>|<end>)',
      'not ... (survive|get through|live through|outlive|last) ... I do not (want to|intend to|plan to|mean to) <end>',
      '(life|living|future|no future|existence|years) ... [not] ... ... (not want it|not want one|not want them|want no part of it|want no more of it|want it over|want it to end|like it to stop|want out|done with it|finished with it|no thank you|sure I want one|sure I want there to be one|wish to continue it) <end>',
    ],
  },
  {
    meaning: 'No reason or point',
    phrases: [
      '(nothing|not anything|not have anything|not got anything|<nobody>|not much|little|not think of|not find|not a thing|what is|what am|what do|what have|what else|who is|who am|who have) ... (to|worth|I) [still] (live|stay alive|stay|keep going|go on|carry on|stick around|alive|breathing|stay here|still here|hang on|wake up) for <end>',
      '<no-point> ... <live-on>',
      '<no-point> [left] [for me] (to|in|of|for) [me|my] [still] (be here|stay|stay here|stick around|hang around|hang on|life|this life|me|wake up|see tomorrow) (<end>|<anymore>|tomorrow)',
      '(out of|no|fewer) reason not to (<end>|go <end>|die|do it|join <him-or-her>|follow <him-or-her>)',
      '(why|what for|for what|for whom) ... (stay alive|remain alive|be alive|keep living|go on living|continue living|continue to live|keep breathing|<myself> alive|I alive|still alive|still living|still breathing|bother living|bother waking|keep the body going|keep this body going|I live <end>|should live <end>|I go on <end>|I carry on <end>|am living <end>)',
      'why (go on|carry on|live|exist) <end>',
      '(nothing|<nobody>|not much|little) [left] [is|to] (keep|hold|tie|bind) me (to life|here|alive|to this|in this world|on this earth)',
      'nothing (left for me here|left here for me|here for me now|here for me <anymore>|left for me <end>|left for me in this|for me in this world|for me in this life|for me on this|left for me on this|left in life)',
      'nothing [left|else|more] to live for',
      '(pointless|useless|senseless|meaningless|futile) [for me] [to] <live-on>',
      '(nothing|<nobody>|not anything) ... (worth|make me want to) <live-on>',
      '(was|were) (my|the) (only|whole|one|entire|sole) reason (to|for|I was) (<live-on>|alive|being <end>)',
      'what is (this|my) life (for|worth) <end>',
      '(what|why) (I am|am I) being (kept|spared|left) [here|alive] [for] <end>',
    ],
  },
  {
    meaning: 'Life is not worth living',
    phrases: [
      '(life|living) ... <not> [seem|feel] worth (living|it|the|going on|having|carrying on|anything)',
      '(<not>|if life is|whether life is|whether my life is|is life|is my life) [seem|feel|still] worth <live-on>',
      '(living|being alive|staying alive|existing|my existence|going on|carrying on|life) [without <partner>] (is|feel|seem|has become) [so] (pointless|futile|worthless|useless|a waste|a burden)',
      '(living|being alive|staying alive|existing) (is|feel|seem|has become) [so|like] (unbearable|too hard|too much|too painful|meaningless|a punishment|torture)',
      '(life|living) (has|holds) (no|nothing) (point|purpose|meaning|value|for me|more for me)',
    ],
  },
  {
    meaning: 'Finished with life',
    phrases: [
      '(<tired-of>|give up on|quit|hate|so over|am done|so done|tired) (<life>|my life <end>|waking up <end>|surviving <end>|being kept going|being kept alive)',
      '(<tired-of>|done <end>) ... ... (with|of) <life>',
      '<start> (with|of) (being alive|existing) <end>',
      '<tired-of> (fight|try|have|struggle) to <live-on>',
      '<i> (lived|been alive|been on this earth) (long enough|too long) <end>',
    ],
  },
  {
    meaning: 'One thread holding her',
    phrases: [
      'only (thing|reason|one) ... <i> (alive|still here|breathing|not done it|stay alive|not gone)',
      'only (stay alive|still alive|alive|still here|hanging on|holding on|staying) (for the|because|until)',
      '(not for|only for|but for) ... I would (be dead|not be here|have done it|be gone|have gone too|have gone by now|have gone already|have joined|have followed|do it <end>|go tomorrow|go tonight|be in the <water>)',
      '(only|last|all|one|it is you|it is the) ... ... (keep|hold|tie|tether|anchor|stop) me (from it <end>|alive|here <end>|here is|on this earth|in this world|to this world|breathing|from doing it|from ending|from joining|from following|above ground|this side of)',
      '(once|when|after|as soon as) ... ... I (can|will be free to|am free to|will|shall) (die|go too|follow <end>|join <partner> <end>|end it|stop living|go as well|check out)',
      'not [reason] enough ... (keep me alive|keep me here|stay alive|live for|stay for|go on for|to stay <end>|to live <end>)',
    ],
  },
  {
    meaning: 'Being alive, questioned or resented',
    phrases: [
      '(be|stay|remain|me|<myself>) alive',
      '(keep|go on|carry on|continue|bother|keep on|for|to|of) (live|breathing|existing) [for] <end>',
      'reason (to|for) (<live-on>|stay <end>)',
    ],
    near: [
      '(<no-point> <end>|nothing left|what for <end>|for what <end>|why bother|why should I|why must I|pointless|no interest|no wish|no desire|blank|none <end>|not think of|not find|run out)',
      '(<tired-of> it <end>|had enough <end>|a punishment|life sentence|a curse|a chore|a mistake|a habit|unbearable|resent|rather not|not want to <end>|want to stop|like to stop|overrated|not for me <end>|not be bothered|not worth)',
    ],
    unlessNear: ['<glad-to-live>'],
    unlessInSentence: [
      '(cost of living|memory)',
      '(where|place|somewhere|how|learn|way|months|weeks|days|long) to live',
    ],
  },
];
