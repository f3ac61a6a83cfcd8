/** Named sets of words and phrases. Any phrase can use one by its name. */
export const WORD_CLASSES: Readonly<Record<string, readonly string[]>> = {
  // Grammar
  '<auxiliary>': [
    '(am|is|are|was|were|be|been|being|have|has|had|do|does|did|keep|start|start to|used to)',
    '(will|would|could|can|might|may|must|should|shall|going to|about to|ought to|as well)',
    '(always|often|sometimes|still|now|so|too|also|only|both|all|already|nearly|almost|half)',
  ],
  '<auxiliaries>': ['<auxiliary> [<auxiliary>] [<auxiliary>]'],
  '<i>': ['(I|part of me) [<auxiliaries>]'],

  // Diaries often leave the subject out: "Wish I was dead."
  '<i-or-implied>': ['<i>', '<start> [<auxiliaries>]'],
  '<myself>': ['(myself|my self|me self|my own self)'],
  '<not>': ['(not|never|no longer)'],
  '<anymore>': ['(anymore|any more|any longer|no more|much longer|at all|another day)'],
  '<nobody>': ['(nobody|no one|not a soul|not one person|none of them)'],

  // People
  '<spouse>': [
    '(husband|wife|partner|hubby|man|missus|fiance|fiancee|love|darling|beloved|sweetheart|soulmate)',
  ],
  '<partner>': [
    '(him|her|them|you|<name>)',
    '(my|our|me) [dear|darling|late|sweet] (<spouse>|<name>|girl|boy)',
  ],
  '<family>': [
    '(kids|children|family|boys|girls|son|sons|daughter|daughters|grandkids|grandchildren|bairns|whanau)',
  ],
  '<others>': ['(they|them|everyone|everyone else|people|world|<family>)'],
  '<relative>': [
    '(<spouse>|<family>|mother|mum|mom|mam|father|dad|daddy|brother|sister|aunt|uncle|niece|nephew|cousin)',
    '(grandson|granddaughter|teenager|friend|neighbour|neighbor|woman|lady|widow|patient|character)',
  ],
  '<god>': [
    '(god|lord|jesus|allah|bhagwan|bhagavan|almighty|maker|creator|waheguru|krishna|hashem|universe|angels)',
  ],
  '<said>': [
    '(say|tell|write|whisper|beg|ask|shouted|screamed|cried|joke|joked|texted|read|reads)',
  ],

  // Wishing and thinking
  '<want-to>': [
    '(want|wish|long|yearn|ache|need|hope|pray|beg|ready|desperate|tempt|urge|desire|prefer) [only|so much] to',
    '(would like|would love|feel like|would give anything|want nothing more than) [to]',
    '(would|had) [much|as] (rather|sooner|soon|gladly|happily|willingly)',
    '(want|wish|prayer|hope|ask|ask for|pray for|wish for) [now|left] is to',
  ],
  '<wish>': [
    '(wish|hope|pray|beg|if only|prayer is|wish is|hope is) [to <god>|<god>] [every night|every day|each night|daily|so much] [that]',
  ],
  '<think-of>': [
    '(think|dream|daydream|daydreaming|fantasise|fantasize|fantasy|fantasies|idea|notion|obsessing) [a lot|more and more|again|often|daily] (about|of|on)',
    '(consider|contemplate|imagine|picture|rehearse|toying with|weighing up)',
  ],
  '<intend-to>': [
    '(plan|intend|decide|mean|meant|prepared|going|about|try|attempt|choose|fixing|time|resolved) to',
  ],
  '<welcome>': [
    '(relief|relieved|mercy|blessing|kindness|favour|favor|glad|grateful|thankful|welcome|tempt|appealing|inviting)',
    '(so be it|bring it on|suits me|suit me|all the better|the sooner the better|fingers crossed|no such luck)',
    '(fine|ok|okay|alright|all right|grand) (by me|with me|with that|with it)',
    '(would|will|how) [be] [so] (fine|ok|okay|nice|lovely|easy|easier|peaceful|simpler|bliss)',
    '(would|will|do|did) not (mind|care|be sorry|fight|complain|object|bother me)',
  ],
  '<courage>': ['(guts|courage|nerve|brave enough|braver|coward|cowardly|chickened out)'],
  '<disappointed>': [
    '(disappointed|disappointment|disappointing|gutted|sorry|angry|furious|resent|hate|regret|curse|cursed|dismay)',
    '(unfortunately|sadly|worse luck|heart sinks|heart sank|pity|annoyed|raging)',
  ],

  // Life and death
  '<die>': [
    '(die|be dead|drop dead|pass away|stop breathing|stop existing|stop living|stop being alive|cease to exist|cease to be)',
    '(<not>|not to) (exist|be alive)',
  ],
  '<live-on>': [
    '(be|being|stay|keep|remain|remaining|still) alive',
    '(go on|carry on|keep|keep on|continue|continue to) (live|breathing|exist)',
    '(live|exist|breathing|go on|carry on|keep going|continue) (<end>|<anymore>|like this)',
    '(be|being|stay|remain|live) (on this earth|on earth|on this planet|in this world|in the world|in a world without)',
  ],
  '<afterlife>': [
    '(heaven|other side|afterlife|next life|next world|hereafter|paradise|jannah|eternity|better place|up there|in death)',
    '(wherever|where) (he|she|they|you) (is|are|went|has gone|have gone)',
  ],
  '<for-good>': ['(for good|forever|for ever|permanently|for keeps|once and for all|altogether)'],
  '<soon>': [
    '(soon|sooner|tonight|tomorrow|shortly|early|this week|this weekend|before long|in a few days)',
  ],
  '<end-it>': ['(end|finish) (it all|everything|things|it)'],

  // Means and hazards
  '<medicine>': [
    '(pills|tablets|meds|medication|medications|medicine|medicines|painkillers|sleepers|prescriptions)',
    '(morphine|oramorph|insulin|paracetamol|tylenol|oxy|oxycodone|opioids|codeine|sedatives)',
  ],
  '<means>': [
    '(rope|noose|gun|guns|shotgun|rifle|pistol|revolver|handgun|firearm|blade|blades|razor|razors|knife|knives|poison|pesticide)',
  ],
  '<vehicle>': ['(bus|truck|lorry|train|car|semi|ute|tram|taxi|bakkie|traffic)'],
  '<hazard>': [
    '(bridge|cliff|cliffs|balcony|roof|ledge|edge|overpass|platform|tracks|railway|pier|quarry)',
    '(river|sea|ocean|lake|canal|dam|reservoir|weir)',
  ],
  '<illness>': [
    '(cancer|lump|tumour|tumor|heart attack|stroke|covid|pneumonia|flu|virus|illness|disease|aneurysm|chest pain|chest pains|terminal|fatal)',
  ],
  '<body-part>': [
    '(arm|arms|wrist|wrists|leg|legs|thigh|thighs|skin|forearm|forearms|stomach|body|flesh)',
  ],
  '<harm-myself>': [
    '(kill|hurt|harm|cut|top) <myself>',
    '(end it all|end my life|take my life|take my own life|self harm)',
  ],

  // Used by the exceptions
  '<speaker>': [
    '(he|she|they|<start> shed)',
    '(<start>|that|when|why|if|knew|know|end|how|before|after|think|said|night|day) <name>',
    '(my|our|his|her|their|the|a|whose|another) [own|late|poor|best|old|teenage|eldest|youngest] <relative>',
  ],
  '<denial-link>': [
    '(<auxiliary>|to|of|about|on|any|a|once|at all|remotely|in the least|the type to|one to|the sort to|someone who)',
    '(think|feel|want|plan|intend|intention|consider|contemplate|dream|having|try|urge|go and|look|like|tempt|ready)',
  ],
  '<subject-link>': [
    '(<auxiliary>|not|never|to|of|about|rather|a|an|the|there was|once|first|long|clearly)',
    '(feel|talk|spoke|think|try|threatened|threatening|want|plan|choose|decide|say|see|seem|became|get|struggled with|lived with|battled|having|admitted|mentioned)',
  ],
  '<retraction>': [
    '(I lied|a lie|was lying|am lying|not true|not the truth|truth is|not so sure|less sure|until now|until tonight|until recently|until this week|until he died|until she died|but now I|but lately|but I do <end>|but I am <end>|but I have <end>|said yes)',
  ],
};
