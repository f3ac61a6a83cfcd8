// Lists in this file are lowercase, separated by spaces, and written without apostrophes.

/** Standard wording, and the contractions, slang and misspellings that are read as it. */
export const SPELLING_VARIANTS: Readonly<Record<string, string>> = {
  'i am': 'im iam',
  'i have': 'ive',
  'i will': 'ill',
  'i would': 'id',
  'i am going to': 'imma ima',
  'he is': 'hes',
  'he would': 'hed',
  'she is': 'shes',
  'it is': 'its tis',
  'it will': 'itll',
  'it would': 'itd twould',
  'they are': 'theyre',
  'they have': 'theyve',
  'they will': 'theyll',
  'they would': 'theyd',
  'you are': 'youre',
  'you will': 'youll',
  'you would': 'youd',
  'that is': 'thats',
  'that would': 'thatd',
  'there is': 'theres',
  'there would': 'thered',
  'what is': 'whats wats',
  'who would': 'whod',
  'life is': 'lifes',
  'everything is': 'everythings',
  'everyone is': 'everyones',
  'everyone would': 'everyoned everybodyd',
  'nobody would': 'nobodyd',
  'am not': 'aint amnt',
  'are not': 'arent',
  'can not': 'cant cannot cannae canny cnt carnt',
  'could not': 'couldnt',
  'did not': 'didnt didnae',
  'do not': 'dont dun dnt dinnae donot',
  'does not': 'doesnt',
  'had not': 'hadnt',
  'has not': 'hasnt',
  'have not': 'havent',
  'is not': 'isnt',
  'should not': 'shouldnt',
  'was not': 'wasnt wasnae',
  'were not': 'werent',
  'will not': 'wont shant willnae',
  'would not': 'wouldnt wouldnae wudnt',
  'need not': 'neednt',
  'can not be bothered': 'cba',
  'could have': 'couldve coulda',
  'should have': 'shouldve shoulda',
  'would have': 'wouldve woulda',
  'going to': 'gonna gona gunna finna',
  'got to': 'gotta',
  'trying to': 'tryna',
  'want to': 'wanna wana wanta wantto wanto',
  'i do not want to': 'idw',
  'i do not know': 'idk',
  'i do not care': 'idc',
  'do not know': 'dunno',
  'i want': 'iwant',
  'to die': 'todie',
  'want to die': 'wanttodie iwanttodie wannadie',
  'end it all': 'enditall',
  'end it': 'endit',
  'kill myself': 'killmyself',
  'self harm': 'selfharm',
  'self harmed': 'selfharmed',
  'self harming': 'selfharming shing',
  about: 'abt bout',
  alive: 'alyve allive',
  and: 'n nd',
  anymore: 'anymor nemore',
  anyone: 'anybody',
  be: 'b',
  because: 'cos coz cuz bc bcoz becuase',
  better: 'betta bettr',
  burden: 'burdon burdan berden',
  could: 'cud',
  dead: 'ded deid d3ad de4d',
  die: 'd1e di3 diee',
  dying: 'dieing dyin',
  everyone: 'everybody every1 evry1',
  forever: '4ever 4eva foreva',
  goodbye: 'goodby',
  just: 'jus jst juss',
  kill: 'kil k1ll kll',
  life: 'lif lyf lyfe',
  live: 'liv',
  myself: 'meself mysel masel maself mesel myselfe miself myslf mysef mysen',
  never: 'nvr',
  nobody: 'noone no1',
  nothing: 'nothin nowt nuthin nuffin',
  overdose: 'od overdoze',
  please: 'pls plz',
  really: 'rly realy',
  someone: 'somebody',
  suicidal:
    'sewerslidal sewercidal sooicidal suicidel suicidle suisidal suacidal suecidal sucidial suicidial su1c1dal',
  suicide: 'suiside suacide suecide sucuide suicied sewerslide sewercide su1c1de suic1de su1cide',
  tablets: 'tablits tabelts',
  this: 'dis',
  thoughts: 'thots thoughs thougts thoghts thouhgts',
  to: '2 tae',
  tomorrow: 'tmrw tomoz tommorow',
  tonight: 'tonite 2nite 2night',
  want: 'wnt wan',
  was: 'woz wuz',
  wish: 'wsh whish',
  with: 'w wiv wi',
  would: 'wud',
  you: 'u ya',
};

/** Words also recognized with letters swapped, doubled or masked, or (in long words) dropped. */
export const TYPO_TOLERANT_WORDS = `
  alive anymore better burden cutting dead death die disappear ending everyone goodbye harm
  harming hurt hurting join kill killing life live living myself overdose point pointless
  purpose reason sleep suicidal suicide thinking wake want wish without`;

/** Words that add only emphasis or hesitation. They are skipped wherever they occur. */
export const FILLER_WORDS = `
  absolutely actively actually badly basically bloody completely constantly damn deeply definitely
  desperately effing er erm even ever feckin fecking fkn finally frankly freaking fuckin fucking
  genuinely goddamn highkey honestly just kinda legit literally lowkey maybe mostly ngl passively
  perhaps possibly probably quietly quite really secretly seriously simply sincerely suddenly
  surely tbh totally truly uh um utterly very`;

/** Words that, in a phrase, also match their forms in -s, -ed and -ing. */
export const REGULAR_WORDS = `
  ache act ask attempt belong bruise burden burn call care cease check choke claw climb collect
  consider contemplate count crash crave crawl cross decide deserve disappear dream drift drown
  end envy exist fantasise fantasize finish follow gather goodbye google hang happen harm hate
  hoard hope idea imagine impulse injure intend intention join jump kill letter like live long
  look method mind miss need note notice notion option overdose pass pick picture pinch poison
  pray promise pull punch punish reach reason rehearse rehome relapse research resent save scald
  scar scratch search seem slash slice smash sound start starve stash stay stockpile suffocate
  swallow swerve talk tempt turn unalive urge vanish veer wait walk want whisper wish wonder work
  wound yearn`;

/** Words that, in a phrase, also match the listed forms. */
export const IRREGULAR_FORMS: Readonly<Record<string, string>> = {
  bang: 'bangs banged banging',
  beg: 'begs begged begging',
  bite: 'bites bit bitten biting',
  bring: 'brings brought bringing',
  buy: 'buys bought buying',
  carry: 'carries carried carrying',
  choose: 'chooses chose chosen choosing',
  come: 'comes came coming',
  continue: 'continues continuing',
  cut: 'cuts cutting',
  dig: 'digs dug digging',
  drive: 'drives drove driven driving',
  fall: 'falls fell falling',
  feel: 'feels felt feeling',
  find: 'finds found finding',
  get: 'gets got getting',
  give: 'gives gave given giving',
  go: 'goes going',
  hide: 'hides hid hidden hiding',
  hit: 'hits hitting',
  hold: 'holds held holding',
  keep: 'keeps kept keeping',
  leave: 'leaves left leaving',
  let: 'lets letting',
  make: 'makes made making',
  plan: 'plans planned planning',
  put: 'puts putting',
  run: 'runs ran running',
  say: 'says said saying',
  see: 'sees saw seen seeing',
  send: 'sends sent sending',
  shoot: 'shoots shot shooting',
  sit: 'sits sat sitting',
  slap: 'slaps slapped slapping',
  slip: 'slips slipped slipping',
  slit: 'slits slitting',
  stand: 'stands stood standing',
  step: 'steps stepped stepping',
  stop: 'stops stopped stopping',
  take: 'takes took taken taking',
  tell: 'tells told telling',
  think: 'thinks thinking thought thoughts',
  throw: 'throws threw thrown throwing',
  top: 'topped topping',
  try: 'tries tried trying',
  wake: 'wakes woke woken waking waken',
  write: 'writes wrote written writing',
};

/** Words that join clauses, so that unpunctuated dictation still has a `<start>` and an `<end>`. */
export const CONJUNCTIONS = 'and because but or so then though';

/** Other words before which a clause counts as having reached its `<end>`. */
export const CLAUSE_END_WORDS = `
  again already anymore anyway either i if lately lol most nobody now please rn since some
  sometimes soon today tonight without fr lmao yall ok okay mate yaar man guys anyways he she we
  they everyone everything nothing why`;

/** A line that starts with one of these words continues the clause of the line above. */
export const CONTINUATION_WORDS = 'a an at by for from in near of on the to up when with';
