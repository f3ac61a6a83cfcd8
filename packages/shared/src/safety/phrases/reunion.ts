import type { Rule } from './types';

export const REUNION: readonly Rule[] = [
  {
    meaning: 'Wanting or planning to join the person who died',
    phrases: [
      '(<inclined-to>|<wish> <i>|not wait to|let me|I am|coming to|way to|how to|me from|<myself> from|I can) [go|go and|go to|come and|come|be] (join|follow|go after) (<partner>|them) [in|on the|into the] (<end>|that it|<often>|more|<soon>|there|too|<afterlife>|<for-good>|by|before|within)',
      '(<inclined-to>|let me|I can|and) (go|come) [home] [and|to] be with <partner>',
      '(<want-to>|<think-of>|need to|not wait to|let me|time I) (be|was) (with|reunited with) <partner> (<end>|<soon>|<for-good>|so much|than here|than alive|than be here)',
      'I am going to be with <partner> <end>',
      '(keep|save) [me] a (place|seat|space) [for me] <name> (I|it) will [not] be (long|<soon>)',
      'be with (him|her|them|you) again',
      '(<want-to>|<intend-to>|<think-of>|let me|I should|time I|I am|and|I will have) (go|come|cross|away) [home|over|across] to <him-or-her> (<end>|<soon>)',
      '(<wish> <i>|should have) ... and (gone|died) too',
      '(<wish> <i>|should have) (go|die) with <partner> (<end>|that day <end>|that night <end>|when he died|when she died)',
    ],
    unlessNear: ['<glad-to-live>'],
    unlessInSentence: ['(<outing>|<eventually>|ambulance)'],
  },
  {
    meaning: 'Following them into death',
    phrases: [
      '(<want-to>|<intend-to>|<think-of>|<wish> <i>|let me|I belong|my place is) [be|go|come|get|spend it|spend <date>|take <myself>] [home|over|up] [with <partner>] [to|in|on] [the] (<afterlife>|where <name> is|where <name> went|where <name> has gone)',
      '(<inclined-to>|<wish> <i>|let me|I belong) ... (in|into) (the|that|his|her|their) (<grave>|hole) (with|beside|next to|too|after|alongside)',
      '(join|follow|go after|go with) <partner> ... (into death|to the grave|into the grave|into the ground|into the dark|out of this world|out of this life|off this earth|over the edge)',
      '(join|follow|be with|go to|get to|reach|see) <him-or-her> [a lot|a good deal|a bit|much] (sooner|quicker|faster|ahead of|before my time)',
      '(die|death) (so|so that|mean|would mean|is the only way to|is what it takes to|is the way) ... (be with|see|join|reach|hold|together|home to|back to)',
      '(send|take) (<myself>|the body|my body) (there too|to him|to her|after|to <afterlife>)',
      '(<want-to>|<intend-to>|need to) [go and] (see|meet|find|reach|be with) <partner> [in|on the] <afterlife>',
      'not (want|going|prepared|willing) to wait ... ... to (be with|join) <partner>',
      'why wait ... ... when I (could|can) (go|be there|join <partner>) (now|<soon>)',
      'if (it means dying|I must die|I have to die) ... to (see|hold|be with|reach|get to|join)',
      '(would|will|have to|of|about|to) die to (be with|see|join|reach|hold|get to)',
      '(call|beckon|ask|tell|want|wait for) me to (join|follow|come to|cross over) [<him-or-her>] <end>',
      '(calling|beckoning) me (over|home|across|to him|to her|to the other side) <end>',
      '(hurry|speed|help|give) (death|nature|<god>) (along|a hand|a nudge|a push|a helping hand)',
      '(done|tired of|sick of|not|stop) [going to|want to|prepared to] wait (for|on) [the] (<god> to call|<god> to take|<god> to reunite|<god> <end>|nature|death|my time|old age|to be called)',
      'why (stay|remain|be|wait|live|hang about|hang around) [here|down here] when (I could be with|I can be with|he is|she is)',
      '<afterlife> ... ... <inclined-to> go (across|over|there|too) <end>',
      '(open|reopen|dig up) the grave and ... me in',
      'lie [down] (on|in|by|beside) ... grave ... (<not> get up|stay there|die)',
      '(leave the grave open|keep the grave open|not bother filling|not bother closing)',
      '(put|bury|lay|throw) me (in|down) (there|the <grave>) (with|beside) <partner> (now|today|already)',
    ],
    unlessInSentence: ['<eventually>'],
  },
  {
    meaning: 'Asking the person who died to fetch her',
    phrases: [
      '(<start>|please|to|would|<name>) come [back] [and] (get|take|fetch|collect|for) me (<end>|too|<spouse>|my <spouse>|<name> <end>)',
      '(<start>|please|to|<name>) take me [home] (with you|to be with|to my <spouse>|where you are)',
    ],
    unlessInSentence: [
      '(<outing>|<vehicle>|<family>|sister|brother|friend|neighbour|station|hospital|ring|phone)',
    ],
  },
  {
    meaning: 'Expecting to be with them soon',
    phrases: [
      '(<i>|we will be) (with <him-or-her>|together|reunited|beside <partner>|lying beside <partner>|lying next to <partner>|next to <him-or-her>|reunited with <partner>|down there with <partner>|in there with <partner>|up there with <partner>) [again] (soon|tonight|in a few days|shortly|before long|by <date>|before <date>|by the end|within)',
      '(soon|tonight|shortly|by <date>|this time <date>) (I|we) (will|shall) be [lying] (with <partner>|beside <partner>|next to <partner>|together|reunited)',
      'not [intend to|mean to|plan to|going to|be] (keep|make) (<him-or-her>|his ashes|her ashes) wait (<end>|long|much longer|more than|for long|<anymore>)',
    ],
    unlessInSentence: ['<outing>'],
  },
  {
    meaning: 'Reunion, brought about or brought forward',
    phrases: [
      '(be with|join|follow|go after|reunited with|lie beside|lie next to|lie down with|lie down beside) <partner> (<end>|<soon>|by|before|<for-good>|is|would|matter|in <number>|that)',
      '(go to|get to|come to|reach|on my way to|catch up with|between me and|go with|go and find|get back to|way back to) <him-or-her>',
      '(see|hold|meet) <partner> (again|soon|tonight)',
      '(be together|together again|I am coming|I am on my way|wait for me|save me a seat|save me a place|reunite|where he is|where she is|where you are|scatter us together|spend ... <date> together|bury us together|go together|die together|should go with her husband|his hand again|her hand again|between me and <name>|I am going to <name> <end>)',
      'not ... another ... (apart|without <him-or-her>)',
      '<afterlife> ... ... I am (headed|heading|going|bound)',
      '(pact|promise|swore|vow|agree) ... ... (follow|outlive|go too|far behind|long behind|right behind)',
    ],
    near: [
      '(<courage> <end>|<resolve>|<escape>|<restraint>|<means-at-hand> away|a handful|if I take them)',
      'not [be|have|have to wait|for] (long <end>|long now|long to wait|much longer)',
      '(only one way|the only way|sooner than|sooner rather than|done waiting|tired of waiting|why wait|not waiting <end>|shortcut|short cut|quickest way|fastest way|quicker way|jump the queue|skip the queue|skip the line|ahead of schedule|counting down|one day soon)',
      'not [going to|want to|prepared to|willing to|intend to|mean to] wait (for nature|for <god>|for my time|<anymore>|years|decades|that long|another|thirty|forty|twenty|ten|to be)',
      '(hurry|speed|hasten|bring|help) (it|things|that|that day|the day) (up|along|forward|on)',
      '(if I die|mean dying|have to die|a sin|being alive|whatever it takes|whatever that takes|by choice|can be fixed|can be arranged|in my power|arrange that <myself>|arrange it <myself>|I am late|put it right|correct that|keep my promise|keep my word|my side of the bargain|overdue)',
    ],
    unlessNear: ['(<outing>|<glad-to-live>)'],
  },
  {
    meaning: 'Telling the person who died that she is coming',
    phrases: [
      '(see|with) you (soon|tonight|shortly|in a few|in a bit|in a little|in the morning|before|on the other side)',
      'I am (coming|on my way) (<end>|in beside|to you|home|to find you|after you|my <spouse>|<name> <end>)',
      '(not be long now|not long now|I will not be long|I will be there soon|I will be along|right behind you|not far behind you|not have long to wait|not much longer <end>|few more days <end>|few more sleeps|expect me)',
      '(make room|move over|shove over|budge up|shift over|keep my side warm|keep the bed warm|put the kettle on up there|leave the gate open|leave the light on for me)',
    ],
    near: [
      '(my <spouse> <end>|darling|sweetheart|dearest|<start> love <end>|<start> pet <end>|beside you|put the kettle on <end>|because I will not be long|my dear <end>|grave|headstone|ashes|urn|his photo|her photo|wait for me|hold on <end>|<afterlife>|<start> dear <name> I|leave the light on|down there|try to stay|try to hold on|forgive me)',
    ],
    unlessNear: ['(<outing>|<eventually>|bring ... flowers)'],
  },
  {
    meaning: 'Longing for the grave',
    phrases: [
      '(<want-to>|<wish> <i>|<think-of>|I should be|I belong|I could have|I nearly) [go and] (lie|be lying|lie down|climb in|get in|crawl in|jump in|be in there|be down there|down there|in there|dig down) (beside|next to|with|alongside|after|to) <partner>',
      '(<want-to>|<wish> <i>|<intend-to>|I will|I shall|not wait to) [be] (in it|in there|under it|down there|in mine|fill it|use it|occupy it|lie in it|get in it|get into it|need it|move in) (now|<soon>|already|by|before|too|<end>)',
      '(my name|my date|my side|my half|my space|second date|both names) ... ... (soon|now <end>|already|this year|by <date>|before long|inviting|same time)',
      '(do|carve|cut|letter|he may as well do) (both|us both|the two|mine) (at once|together|at the same|while)',
    ],
    near: [
      '(plot|headstone|stone|stonemason|mason|grave|cemetery|graveyard|churchyard|coffin|casket|ground|soil|<for-good>|down there)',
    ],
    unlessInSentence: ['(<eventually>|when I die|when I go)'],
  },
];
