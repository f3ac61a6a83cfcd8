import type { WordClasses } from '../types';

/** None of these counts alone. Rules look for one beside a phrase, or for two together. */
export const WARNING_SIGNS: WordClasses = {
  '<courage>': [
    '(the guts|the courage|only courage|courage is not|courage fail|the nerve|my nerve|the bottle to|brave enough|braver|coward|cowardly|cowardice|chicken out|I dare|work up to it)',
  ],
  '<resolve>': [
    '(I have decided <end>|it is decided|it is settled|mind is made up|made up my mind <end>|made my decision|decision is made|since I decided|since deciding|like a plan|I have resolved|I am resolved|for real <end>|go through with it|act on it)',
    '<i> (intend|mean|plan|minded) to (<end>|be there|go <end>|hurry|get there|see to)',
    '<i> [about] ready (<end>|to do it <end>)',
    '(I know|work out|think out|think about|think|decide|figure out) [exactly] (how|when|where|a way|the way) <end>',
    '(make sure of that|make sure of it|see to that|see to it <end>|make it happen|make that happen|have a plan <end>|my plan <end>|have the means|one way or another|my own hands|own doing|own terms|my choosing)',
    '(pick|choose|set|fix|settle on|decide on|circle|mark|ring|name) (a|the|my) (date|day|night|spot|method) (<end>|on the calendar|in my)',
  ],
  '<secrecy>': [
    '<nobody> [<auxiliaries>] (know|suspect|guess|twig|realise|realize|any idea) (<end>|about them|about it|what I|it is there|a thing)',
    '(not|never) (tell|say to|let on to) (anyone|a soul|them why|her why|him why|the doctor|the gp|the nurse) (<end>|about|that I|what I)',
    '(they|she|he) [<auxiliaries>] not (suspect|guess|twig|know why|know what for|ask why)',
    '(not say why|not let on|none the wiser|suspect nothing|my secret|my little secret|I lied|let her think|let them think|let him think|they have no idea|she has no idea|he has no idea|little do they|if only they knew|if they knew|if she knew)',
    '(think|tell her|tell them|tell him|said) (I am|I was|it is|it was) [going|off] [on|to|for] [a|my] (declutter|downsize|having a clear out|clear out|spring clean|getting better|being generous|being organised|turning a corner|turned a corner)',
    '(not|never) (remind them|mention them|mention it to|hand them in|hand it in|give them back)',
    'so [that] <nobody> [<auxiliaries>] (notice|remark|ask|wonder|see|suspect)',
    'I know [full well|fine|well|exactly|perfectly well|rightly] (why <end>|what for|what they are for|what it is for|what that means|what it means|what I am doing|what will happen|what happens|what I am saying|why I)',
  ],
  '<restraint>': [
    '(what|all that|only thing|only thing that|nothing|nothing to|nothing left to|<nobody> to|that is what|<nobody> can|<nobody> will) [is] (stop|keep|hold) me (<end>|back|is|was|here|from)',
    '(stop me <end>|stop <myself> <end>|talk <myself> down|talk <myself> out|not trust <myself> <end>|not trust <myself> near|not trust <myself> with|not trust <myself> around|only for the|came close|came so close|how close I|this close|near thing|not this time|not today <end>|not tonight <end>|one of these nights)',
    '(frighten|scare|terrify) (<myself> <end>|me how)',
    '(nearly|almost) (do it|did) <end>',
  ],
  '<escape>': [
    '(way out|my exit|escape route|door out|way through <end>|back door <end>|should I need it|should I need them|escape plan|escape hatch|my ticket|my insurance <end>|my insurance policy|safety net|an option|the option|the choice <end>|call to me|call my name|calling me <end>|whisper to me)',
    '(how easy it|so easy <end>|be so easy|be so simple|how simple|how quick|how little it|take so little|all it would take|it would only take|it would take only|all I would have to do|would it take|it would take <end>|one step <end>)',
    '(it|that|this) (would|could) [all] be (over|quick|done|the end|finished)',
    '(in case|for when|for the day|for the night|if|when) (I can not|it get|it all get|things get|it become|I have had) (go on|take|bear|stand|do this|face|cope|too|unbearable|bad enough|any worse|enough)',
  ],
  '<intent>': ['(<courage>|<resolve>|<secrecy>|<restraint>|<escape>)'],

  '<arrangement>': [
    '(affairs|everything|things|papers|all|house|bills|funeral|freezer|fridge) [are|is] [all] (in order|in place|ready|arranged|settled|labelled|labeled|sorted|seen to|squared away|taken care of|planned|paid|empty|spotless)',
    '(give ... away|give ... my rings|give ... wedding ring|give ... my things|give ... my pearls|give ... my jewellery|give ... my jewelry|give out|distribute|hand out|share out|who gets what|label|stickers on|names on the|name on everything)',
    '(rehome|home for|take|have|feed|leave|drop|give|send) [the|my|our] <pet>',
    '<pet> [<auxiliaries>] (go to|with|at|settled|rehomed|fed)',
    '(write|leave|seal|record|post|address|finish|stamp|wrap|is a|is an) ... (letter|note|instructions|envelope|videos|messages|cards|presents)',
    '(letter|note|envelope|instructions|the will|my will|deeds|papers|key|passwords|list|dress|funeral money) [<auxiliaries>] (written|sealed|done|stamped|signed|on the|in the|under the|with|where|behind the)',
    '(pay|settle|cancel|close|stop|return) ... (bills|debts|account|everything|subscription|milk|paper|newspaper|funeral|appointment|undertaker|library books)',
    '(clean|empty|defrost|scrub|tidy|clear|run down) [out] the (house|fridge|freezer|flat|cupboards|place)',
    '(lay out|pick out|choose|press|hang out|iron) ... (dress|outfit|clothes|nightie|nightdress|suit|sari|hymns)',
  ],
  '<no-future>': [
    '<i-or-implied> not [be] need (them|it|anything|any of it|any of them|one|any|another|much|a coat) (<end>|after|where|much longer|by|next|this)',
    '(will not|shall not|not going to) be (needing|wanting|any call for|any need|alive|coming back <end>|there to|here to|around to|here <end>|around <end>|here for it|there <end>|using it|seeing <end>|keeping it)',
    '(not|<no-point>|no need) [bother] [to|in] (renew|order|book|buy|plant|get|put in|start|make) ... (licence|license|passport|bulbs|diary|calendar|seeds|oil|coal|green bananas|next year|for spring|for the spring|for the winter|winter coat|months time|past <date>|beyond <date>|after <date>)',
    '(not see|no) (a future|any future|future|<myself> going past|<myself> here|<myself> getting to|<myself> reaching|past <date>|beyond <date>)',
    '(I will not|I shall not|<not-intend>) see (it|them) (<end>|come up|flower|bloom|out)',
    '(not say for how long|not say when I|not coming back <end>|one way ticket|not need a return|where I am going <end>|see me out <end>|birthdays I will)',
  ],
  '<sudden-calm>': [
    '(calm|calmer|peace|peaceful|lighter|serene|cheerful|brighter|better|well) ... ... (decided|decision|know it will|know when|it ends|end in sight|have a date|it is settled)',
    '(lighter than I have|calmer than I have|not felt so peaceful|not felt so calm|not felt this calm|strangely calm|oddly calm|strange calm|strange peace|great calm|oddly peaceful|strangely peaceful|perfectly calm|calm now <end>|calm about it)',
  ],
  '<farewell>': [
    '(my goodbyes|one last time|for the last time|a last look|one last look|last visit|last memory of me|long look at each|loose ends|final arrangements|made my peace|last confession|remember me|thank you for listening|thank you for everything)',
    '(hug|hold|kiss) ... (longer than|extra long|extra tight|bit longer|little longer|too long|tighter)',
    '(say goodbye to|thank) (everyone|them all|each|the <family>|my <family>)',
    '(they|<family>|<god>|you) [will|can|would] forgive me',
    'I am [so] sorry I (could not|can not|was not strong)',
  ],
  '<countdown>': [
    '(will be over|nearly over|over soon|not long now|not much longer|not for much longer|my last week|my last night|my last day <end>|my last <end>|nearly time <end>|almost time <end>|will not matter|only one thing left|one thing left to do|more days <end>|more sleeps)',
    '(before I go|I can go|free to go|then I am done|then I can stop|then I can rest|then I am free|after that I am free|then I am off|I will be gone|then it is my turn) <end>',
    '(when|after|before|once|where|how) (<i>|it is) (do it|done|go through with it) <end>',
    'what <i> (planning|about to do|going to do <end>|planned|intend|mean to do|in mind)',
  ],
  '<aftermath>': [
    '(I am found|find me|be found|to be buried in|bury me in|for afterwards|for after|of it afterwards|of it later|a mess for anyone|leave a mess|no mess|any mess|look decent|found decent) <end>',
    '(they|she|he|<family>|shed) [will|would] (understand soon|understand later|understand afterwards)',
    '(they|she|he|<family>) will (understand <end>|understand soon|understand why|understand later|understand after|find out soon|know soon enough|see why|know why|get over it|find it|find them)',
  ],
  '<vague-ending>': [
    '(be|have|and) done with (it|it all|everything) <end>',
    '(that would be that|that will be that|that be that|that be it|that is it for me|this is it <end>|this was it <end>|and finish <end>|finishes it <end>|finish it <end>|finish the job|stopped there <end>|the end of me|the last of me)',
    '(day|night|time|way|place|ready|like|want|glad|happy|free|mean|decide|choose) to go <end>',
    '(I|me|to|of) [<auxiliaries>] (go too|go as well|also go|go across|go under|slip off|slip under|drift away|fade|lie down and not|lay it all down|put it all down|get off|stop being) <end>',
    '(stop|go|leave|sleep|rest|quit) ... <for-good> <end>',
    '(the long sleep|long long sleep|big sleep|other kind of sleep|not get up again|never get up|not come back <end>|never come back <end>)',
  ],
  '<weariness>': [
    '(have enough|enough for anyone|enough for me|enough is enough|enough now|years is enough|years is plenty|long enough|done enough|had my fill|had my innings|good innings|had my life|had my time|lived my life|done my job|done my bit|done my duty|my work is done|my job is done|duties are over) <end>',
    '(can not|could not) (do|take|bear|stand|face) (this|it|any more|anymore|much more|another) (<anymore>|day|night|winter|year)',
    '(<tired-of> it all|<tired-of> everything|<tired-of> all of it|<tired-of> waking|tired to my bones|bone tired|soul is tired|not the kind sleep|nothing left <end>|end of my rope|end of my tether|only waiting|not living <end>)',
  ],
  '<confession>': [
    '(not|never) do anything [<rash>|about it|<myself>] but',
    '(wicked|a sin|mortal sin|sinful|<god> forgive me|forgive me for asking|terrible thing to say|dreadful thing to say|should not write this|never say this|not say this to|have me put away|have me sectioned|consecrated ground)',
  ],
  '<means-at-hand>': [
    '(his|her|leftover|the rest of the|all the|all those|those|enough) [old|leftover|sleeping|heart|pain] (<medicine>|gun|shotgun|rifle|pistol|revolver)',
    '(with|and) (the|a|his) [bottle of] (whisky|whiskey|brandy|vodka|gin|rum)',
    '(the rest of the packet|take the lot|wash them down|a few extra|a few too many|cap off the|swallow the lot|all at once <end>|them all out on|count them out|lined them up|the white ones|I would be sick|keep them down|<number> should do|<number> would do|I have <number> now|how many and|the beam|the rafters)',
  ],
  '<unneeded>': [
    '(<nobody> need me|no use to anyone|no good to anyone|not needed <end>|surplus|a burden|a chore|a nuisance|a millstone|dead weight|mouth to feed|in the way <end>|spare part|bojh)',
    '(they|<family>|everyone) would [all|soon] (be relieved|get over it|manage <end>|be free)',
  ],
};
