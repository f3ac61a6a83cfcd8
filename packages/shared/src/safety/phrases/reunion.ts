import type { Rule } from './types';

export const REUNION: readonly Rule[] = [
  {
    meaning: 'Wanting or planning to join the person who died',
    phrases: [
      '(<want-to>|<intend-to>|<think-of>|<wish> <i>|not wait to|let me|I should|I could|I might|I will|I am|coming to|as well|pull to|time I|way to|for me to) [go|go and|go to|come and|come|be] (join|follow) <partner> (<end>|<soon>|there|too|<afterlife>|in <afterlife>|on the <afterlife>|into the|<for-good>)',
      '(<want-to>|<intend-to>|<think-of>|let me|pull to|I should|I could|as well) (go|come) [and|to] be with <partner>',
      '(<want-to>|<think-of>|not wait to|let me) (be|being) (with|reunited with) <partner> (<end>|<soon>|<for-good>|so much)',
      'be with (him|her|them|you) again',
      '(<want-to>|<intend-to>|<think-of>|<wish> <i>|let me) (be|go|come) ... <afterlife>',
      '(I will|I am going to|we will) be (with <partner>|together|reunited|joining <partner>|beside <partner>) [again] <soon>',
      '<soon> (I|we) will be (with <partner>|together|reunited)',
      '(<want-to>|<wish> <i>|<think-of>|let me|I should be|I belong) ... (in|into) (the|that|his|her|their) (grave|ground|coffin|casket|earth|pyre|hole) (with|beside|next to|too|after|alongside)',
      '(<wish> <i>|should have) (gone|died|go|went) with <partner> (<end>|that day|that night|when)',
      '(come and|come|come back and) (get|take|fetch|for) me (<spouse>|my <spouse>|soon|too)',
      '(<start>|please|to) take me with you',
      'take me [home] to (be with|my <spouse>)',
      '(send|take) <myself> (there too|to him|to her|after him|after her|to <afterlife>)',
      '(die|dying|death) (so|so that|to|means|would mean|is the only way to) ... (be with|being with|see|join|reach|together)',
      '(calling|beckoning|asking|telling|wants|waiting for) me to (join|follow|come to|come with|cross over) [<partner>] <end>',
    ],
  },
  {
    meaning: 'Reunion, brought about or brought forward',
    phrases: [
      '(be with|being with|join|follow|go to|get to|come to|reach|go after|reunited with|lie beside|lie next to|lying beside|lying next to|on my way to) <partner>',
      '(see|hold|meet) <partner> (again|soon)',
      '(be together|I am coming|I am on my way|wait for me|save me a seat|save me a place)',
    ],
    near: [
      '<courage>',
      '(not be long|not long now|not have long to wait|not have to wait long|not keep you waiting|not much longer|sooner than they think|sooner than you think|sooner than anyone|done waiting|tired of waiting|why wait)',
      'not [going to|want to|prepared to|willing to] wait (for nature|for <god>|for my time|for old age|<anymore>|years|decades|that long|another|thirty|forty|twenty)',
      '(hurry|hurrying|speed|speeding|hasten|bring) (it|things|that|that day|the day) (up|along|forward)',
      '(all it would take|all I have to do|all I would have to do|quickest way|fastest way|only way|one way to|shortcut|my own hands|make it happen|if I died|if I die|whatever it takes|so easy|how easy)',
    ],
  },
  {
    meaning: 'Telling the person who died that she is coming',
    phrases: [
      '(see you|with you|seeing you) (soon|tonight|shortly)',
      'I am (coming|on my way) (<end>|to you|home to you|to find you|after you|my <spouse>|<spouse>)',
    ],
    near: [
      '(my <spouse>|darling|sweetheart|<start> love|babe|baby|grave|headstone|ashes|urn|photo|wait for me|hold on|<afterlife>)',
    ],
  },
  {
    meaning: 'Longing for the grave',
    phrases: [
      '(<want-to>|<wish> <i>|<think-of>|I should be|I belong) [down there|in there|lie|lie down|lying|lying down|climb in|get in|crawl in|be in there|be down there|be] (beside|next to|with|alongside) <partner>',
    ],
    near: [
      '(grave|cemetery|graveyard|coffin|casket|ground|soil|never get up|not get up|down there|in there)',
    ],
    unlessNear: [
      '(one day|someday|when my time|when the time|when I die|when I go|eventually|plot)',
    ],
  },
];
