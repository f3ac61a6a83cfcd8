import type { WordClasses } from '../types';

export const ATTITUDES: WordClasses = {
  '<often>': [
    '(every night|every day|each night|each day|daily|nightly|at night|so hard|so much|more than anything|a lot|more and more|again|often|sometimes|most days|some days|most nights|all day|only|now)',
  ],
  '<want-to>': [
    '(want|wish|long|yearn|ache|hope|pray|beg|ask|ready|desperate|impatient|tempt|urge|desire|prefer|impulse|temptation|itching|pull) [<often>|<god>] to',
    '(cross my mind|occur to me|half a mind|a good mind|have a mind|a notion|minded) to',
    '(would like|should like|would love|feel like|feel to|would give anything|want nothing more than) [to]',
    '(would|had) [much|as|far] (rather|sooner|soon|gladly|happily|willingly)',
    '(want|wish|prayer|hope|ask|ask for|pray for|wish for|ambition|desire) [now|left] is to',
  ],
  '<wish>': [
    '(would like it if|would love it if|I would rather|I would sooner|would prefer|would that|would to <god>|please <god>|<god> willing|with luck|with any luck|hopefully)',
    '(wish|hope|pray|beg|if only|prayer is|wish is|hope is) [to <god>|<god>] [<often>|with all my heart] [that]',
  ],
  '<think-of>': [
    '(think|dream|daydream|fantasise|fantasize|fantasy|idea|notion|obsess|dwell|brood|study) [<often>] (about|of|on)',
    '(thinking to|keep going over)',
    '(consider|contemplate|imagine|picture|keep seeing <myself>|imagine <myself>|picture <myself>|rehearse|toy with|weigh up|flirt with)',
  ],
  '<intend-to>': [
    '(plan|intend|decide|mean|prepared|preparing|going|about|try|attempt|choose|fixing|aim|resolve|determined|made up my mind) to',
    '(plan|decide|set|bent) on',
  ],
  '<inclined-to>': [
    '(<want-to>|<think-of>|<intend-to>|need to|close to|close I get to|close I come to|plan ... for|closer to|easy to|easier to|simpler to|be to|time to|time I|for me to|as well|what if I)',
    '(I|<start>) (will|shall|could|might|may|should|ought to|nearly|almost) [<auxiliary>]',
  ],
  '<not-intend>': ['(not|no) (plan|intend|mean|expect|intention|aim|propose) (to|on|of)'],
  '<no-point>': [
    '(<not>|little|what|where|is there|zero|out of|lose|hardly|if I can) [is|see|find|have|got|feel|know|think of] [a|any|the|one|much|my|no] [single|good|real|earthly|more|only] (reason|point|sense|use|purpose|meaning)',
  ],
  '<tired-of>': [
    '(tired|sick|weary|exhausted|enough|fed up|done|finished|through|had it|my fill|gutful|bellyful|scunnered|gatvol|klaar|moeg|worn out|sick to death) (of|with|from)',
  ],

  // The classes below are signs that rules look for near a phrase.
  '<welcome>': [
    '(be|is|as|like|what|such) [a|such a|only a] (relief|mercy|blessing|kindness|release|comfort|godsend|favour|favor)',
    '(tempt|appeal|inviting|attractive|beckon|so be it|bring it on|suit me|all the better|so much the better|sooner the better|fingers crossed|no such luck|yes please|sign me up|good riddance|open arms|gladly|willingly|roll on|soon enough|do me fine|do me nicely)',
    '(fine|ok|okay|alright|all right|grand) (by me|with me|with that|with it)',
    '(would|will|how|should) [not it|it not] [be] [so] (fine|nice|grand|lovely|easy|easier|peaceful|restful|simpler|bliss|wonderful|first on|first in the queue|first in line|glad|thrilled|grateful|thankful|welcome|delighted|relieved|content|pleased)',
    '(sound|seem|look|feel) [so|like|like a] [much] (easier|restful|peaceful|lovely|rest|friend|bliss)',
    'I (would|will) (kiss|thank|cheer|celebrate|dance|rejoice|say thank you|shake his hand|jump at|take it|press it|sign)',
    '(not be the worst|no bad thing|not be unwelcome|not be unhappy|not be sad|not be sorry|not unappealing|not be a tragedy|not be such a bad|not be so bad|not be a bad|in hope <end>|no tragedy|too many <end>|I look forward to it|no hardship|best news|I hope so|counting on|banking on|I want that|I want it <end>|all I want <end>|all I ask|what I want <end>|only comfort|comfort me|calm me|soothe me|cheer me|can not wait <end>)',
    '(only thing|all|one thing) <i> [to] (look forward|hope for|pray for|wish for|think about|ask for)',
    '(think|thought was|say) [oh|well] (good|at last|about time) <end>',
    '(get my hopes up|feel hope|feel hopeful|live in hope|can but hope|can only hope|long for it|pray for it|wish for it|ask for it|wish it would <end>|hope it does <end>|wish it had <end>|hope I do <end>|wish I could <end>)',
  ],
  '<indifferent>': [
    '(I|<start>) (would|will|do|should|shall|could) not [have] [much] (treat it|mind|care|be sorry|fight|complain|object|argue|struggle|resist|lift a finger|put up a fight|say no)',
    'not (bother me|trouble me|bothered <end>|fussed|matter to me)',
    '(past caring|beyond caring|all the same to me|all one to me|either way <end>|let it <end>|let it come|let it happen|let nature|let fate|nature take|take their course|take it is course|what happens happens|if it happens it happens|who cares|so what <end>)',
  ],
  '<dismay>': [
    '(disappoint|disappointment|gutted|furious|resent|curse|dismay|unfortunately|sadly|worse luck|heart sink|heart sank|pity|raging|cheated|crestfallen|alas|no such luck|no luck)',
    '(oh no|not again|ugh|horror|horrify|appal|worst news|a threat|a sentence|life sentence|god forbid|heaven forbid|hope not|please no|no thank you|no thanks|bad news|could have wept|I wept|howl at the thought|could have screamed|could have cried|worst thing|not bear the thought|as though it were good news|as if it were good news|as if that were good news|as if that was good news|like it was good news|as if that were a comfort|meant it kindly|dread the thought|hoping it would stop|blast|dammit|bugger|cruel|punishment)',
    '(wish I was not|wish I were not|wish I had not|rather not|rather not be|rather I had not|sorry for it|sorry about it|sorry I did|was sorry|not want to be|not want them|hope he is wrong|hope she is wrong) <end>',
  ],

  '<estate-planning>': [
    '(my will|the will|a will|new will|living will|solicitor|lawyer|attorney|executor|guardian|beneficiary|pension|inherit|estate|in trust|a trust)',
    '(funeral plan|prepaid|plot|headstone|stone|ashes|cremated|hymns|funeral wishes|donor|directive|proxy|paperwork|forms|policy|adviser|advisor|accountant|tax|mortgage|folder|passwords)',
  ],
  '<fear>': [
    '(scare|afraid|terrify|frighten|fear|panic|anxious|anxiety|worry|dread|orphan|nightmare|feart|petrified)',
  ],
  '<glad-to-live>': [
    '(glad|grateful|thankful|lucky|good|happy|blessed) (to be|I am|to still be) [still] (alive|here)',
    'I [do|still] (want|intend|plan|mean|choose) to (live|be here|stay|be around|stick around)',
    '(I choose life|living to do|years in me|not ready to go|not ready to die|not going anywhere|not done yet)',
    '(so much|too much|plenty|lots|a lot|everything) to live for',
  ],
  '<retraction>': [
    '(not confident|no promises|not sure <end>|not sure I meant|not mean it|for now <end>|not yet <end>|I think <end>|not exactly|exactly <end>|but I think about|but some nights|but some days|but I want to <end>|who am I kidding)',
    '(not|not think I can|not sure I can|not know if I can|harder to|hard to) keep (that|the|my|it|to|<end>)',
    '(break|regret) (that|the|my) (promise|word)',
    '(I used to say|I used to think|I used to be sure|I always said|changed my mind|that has changed|not anymore <end>|not any more <end>|that was before|that was then|fingers crossed|crossed my fingers|wanted to hear|wants to hear|what else could I say|what you say|easier than|put me in a home|lock me up|put me away)',
    '(I lied|a lie|a fib|was lying <end>|am lying <end>|not true|not entirely true|not the whole truth|not the truth|truth is|real answer|true answer|not so sure|less sure|until now|until tonight|until recently|until this week|until he died|until she died|but now I|but lately|but I do <end>|but I am <end>|but I have <end>|said yes|not say no)',
  ],
};
