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
  '<not>': ['(not|never|no longer|nowhere near)'],
  '<anymore>': [
    '(anymore|further|any further|any more|any longer|no more|much longer|at all|another day)',
  ],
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
    '(say|tell|write|whisper|beg|ask|groan|groaned|moan|moaned|mutter|muttered|muttering|sigh|sighed|announce|announced|declare|declared|insisted|repeated|repeating|sing|sang|grumble|grumbled|mouthed|gasped|sobbed|yelled|shout|scream|cry|shouted|screamed|cried|joke|joked|texted|read|reads)',
  ],

  // Wishing and thinking
  '<want-to>': [
    '(crossed my mind|crosses my mind|occurred to me|occurs to me|half a mind|a good mind|impulse|temptation|itching|pull) to',
    '(want|wish|hope|pray|beg|ask) (every night|every day|each night|daily|nightly|at night|<god>|so hard|more than anything) to',
    '(want|wish|long|yearn|ache|need|hope|pray|beg|ready|desperate|tempt|urge|desire|prefer) [only|so much] to',
    '(would like|would love|feel like|would give anything|want nothing more than) [to]',
    '(would|had) [much|as] (rather|sooner|soon|gladly|happily|willingly)',
    '(want|wish|prayer|hope|ask|ask for|pray for|wish for) [now|left] is to',
  ],
  '<wish>': [
    '(would like it if|would love it if|I would rather|would prefer)',
    '(wish|hope|pray|beg|if only|prayer is|wish is|hope is) [to <god>|<god>] [every night|every day|each night|daily|so much|so hard|with all my heart|with my whole heart|more than anything|like hell|to hell|again|sometimes|some days|most days|often] [that]',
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
    '(cark it|snuff it|kick the bucket|croak|pop my clogs|peg out|keel over|pop off|conk out|perish|flatline)',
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
    '(beyond the veil|spirit world|the ancestors|swarg|in glory|to glory)',
    '(heaven|other side|afterlife|next life|next world|hereafter|paradise|jannah|eternity|better place|up there|in death)',
    '(wherever|where) (he|she|they|you) (is|are|went|has gone|have gone)',
  ],
  '<for-good>': ['(for good|forever|permanently|for keeps|once and for all|altogether)'],
  '<soon>': [
    '(soon|sooner|tonight|tomorrow|shortly|early|this week|this weekend|before long|in a few days)',
  ],
  '<end-it>': ['(end|finish) (it all|everything|things|it)'],
  '<grave>': ['(grave|ground|coffin|casket|earth|pyre|clay|soil|box|urn|plot|churchyard)'],
  '<resolve>': [
    '(I have decided <end>|it is decided|my mind is made up|made up my mind|like a plan)',
    '(if I had|if only I had|if I only had|not have|not got|lack|find|working up|waiting for|wish I had|until I have|if I was|if I were|I am not|too much of a|such a) [the] <courage>',
    'I (intend|mean|plan|am planning|am minded) to (<end>|be there|go|hurry|get there|see to)',
    'I am [about|nearly|almost|so] ready (<end>|to go|to make|to do it)',
    '(make|making) (it|that) happen',
    '(not be long|not long now|not much longer|any day now|matter of days|not someday|not some day|not one day|not in years)',
  ],

  // Ordinary reasons to mention her own death
  '<estate-planning>': [
    '(my will|the will|a will|new will|solicitor|lawyer|attorney|executor|guardian|guardians|beneficiary|pension|inherit|estate|in trust)',
    '(funeral plan|prepaid|plot|headstone|stone|ashes|cremated|hymns|funeral wishes|donor|directive|proxy|paperwork|forms|policy|adviser|advisor|accountant|tax|mortgage)',
  ],
  '<fear>': [
    '(scared|scares|afraid|terrified|terrifies|terrifying|frightened|frightens|fear|panic|anxious|anxiety|worry|worried|worries|dread|orphans|orphan|nightmare)',
  ],
  '<eventually>': [
    '(one day|someday|some day|eventually|when my time|when the time|when it is my time|good time|not yet|no hurry|no rush|until then|till then)',
    '(years from now|not for a long|not for years|not for a while|not anytime soon|not any time soon|long way off|in the meantime|meanwhile|have to wait <end>|have to wait a|can wait)',
  ],
  '<longing>': [
    '(wish|hope|pray|beg|longing|yearn|crave|fantasise|fantasize|fantasy|daydream|daydreaming|tempt|appealing|inviting|if only)',
    '(would|how) [not it|it not] [be] [so|a|such a] (nice|grand|lovely|easy|easier|peaceful|wonderful|good|better|simpler|bliss|relief|mercy|blessing|perfect|ideal|heaven)',
    '(I would like|I would love|I would rather|I want|would not mind|would suit me|look forward to it|all I ask)',
  ],
  '<glad-to-live>': [
    '(glad|grateful|thankful|lucky|good|happy|blessed) (to be|I am|to still be) [still] (alive|here)',
    '(I want to live|I want to be here|I want to stay|I choose life|so much to live for|plenty to live for|lots to live for|a lot to live for|living to do|I intend to live|I plan to live|I mean to live)',
  ],

  // Means and hazards
  '<medicine>': [
    '(drugs|capsules|patches|fentanyl|diazepam|valium|xanax|ambien|zopiclone|tramadol|antidepressants|comfort kit)',
    'what the (hospice|nurses|nurse|doctor|hospital) left',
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
    '(kms|unalive|commit suicide|off <myself>|do away with <myself>|do <myself> in)',
    '(kill|hurt|harm|cut|top) <myself>',
    '(end it all|end my life|take my life|take my own life|self harm)',
  ],

  // Used by the exceptions
  '<speaker>': [
    '(dad|daddy|mum|mummy|mom|mommy|papa|mama|grandad|grandpa|grandma)',
    '(he|she|they|people|someone|<start> shed)',
    '(<start>|that|when|why|if|knew|know|end|how|before|after|think|said|night|day) <name>',
    '(my|our|his|her|their|the|a|whose|another) [own|late|poor|best|old|teenage|eldest|youngest] <relative>',
  ],
  '<quoted-risk>': ['<quote> ... ... <risk>', '<quote> ... not ... <risk>'],
  '<denial-link>': [
    '(<auxiliary>|to|of|about|on|any|a|once|have I|did I|would I|for a moment|for a second|at all|remotely|in the least|the type to|one to|the sort to|someone who)',
    '(think|feel|want|plan|intend|intention|consider|contemplate|dream|having|try|urge|go and|look|like|tempt|ready)',
  ],
  '<subject-link>': [
    '(<auxiliary>|not|never|to|of|about|rather|a|an|the|there was|once|first|long|clearly)',
    '(feel|talk|spoke|think|try|threatened|threatening|want|plan|choose|decide|say|see|seem|became|get|struggled with|lived with|battled|battling|fought|fighting|suffered|suffered from|wrestled with|carry|hide|those|these|such|with|having|admitted|mentioned)',
  ],
  '<retraction>': [
    '(not confident|no promises|not sure <end>|not sure I meant|not mean it|for now <end>|not yet anyway|I think <end>|but I think about|but some nights|but I want to <end>|who am I kidding)',
    '(not|not think I can|not sure I can|not know if I can|can not|harder to|hard to) keep (that|the|my|it|to)',
    '(break|breaking|broke|regret) (that|the|my) (promise|word)',
    '(used to say|used to think|I always said|changed my mind|that has changed|not anymore <end>|not any more <end>|that was before|that was then|fingers crossed behind|what she wanted to hear|what they wanted to hear|what he wanted to hear)',
    '(I lied|a lie|was lying|am lying|not true|not the truth|truth is|not so sure|less sure|until now|until tonight|until recently|until this week|until he died|until she died|but now I|but lately|but I do <end>|but I am <end>|but I have <end>|said yes)',
  ],
};
