import { createWordList } from './createWordList';

/** Words that open a sentence and are not names. Hope, Joy, Faith and Grace can be either. */
export const ORDINARY_WORDS = createWordList(`
  it you this that these those there here none nobody no-one noone nothing everyone everybody
  everything someone somebody something anyone anything nowhere everywhere other most half part both
  much more few last next one two three four five six ten twenty thirty forty fifty sixty old good
  bad real normal young married
  today tonight tomorrow yesterday day night afternoon week weekend month year time winter spring
  holiday birthday anniversary anniversaries mealtime bedtime
  people person friend family families children child kid grandchildren grandkid son daughter
  husband hubby wife partner widow couple neighbour neighbor men women stranger doctor nurse carer
  paramedic police staff
  life death grief love pain fear guilt anger shame sorrow regret worry panic anxiety depression
  stress tear silence sleep dream nightmare memory memories thought word thing luck fate marriage
  cancer chemo dementia surgery hospital hospice medicine morphine tablet pill drug drink alcohol
  therapy prayer church help money debt work paperwork home house bed food meal dinner music photo`);

/** Common given names, and other words that keep their capital. */
export const PROPER_NOUNS = createWordList(`
  god jesus allah mum mom mam dad mummy mommy daddy mother father gran grandma grandad grandpa nana
  christmas easter thanksgiving diwali eid ramadan hanukkah covid
  monday tuesday wednesday thursday friday saturday sunday january february march april may june
  july august september october november december
  adam ahmed al alan albert alex alf ali andrew andy anthony arthur barry ben bernard bert bill billy
  bob bobby brian bruce carl carlos charles charlie chris christopher chuck clive colin craig dan
  daniel danny dave david dennis derek dick don donald doug douglas ed eddie edward eric frank fred
  gary gene geoff george gerald gerry gordon graham greg harold harry henry howard hugh ian irving
  jack james jamie jason jeff jerry jim jimmy joe john johnny jon jose joseph juan keith ken kenneth
  kevin larry lee len leo les liam luis luke malcolm mark martin matt matthew michael mick mike
  mohammed muhammad neil nick nigel norman pat patrick paul pete peter phil philip raj ralph ravi ray
  raymond reg richard rick rob robert rod roger ron ronald roy russell ryan sam scott sean simon stan
  stephen steve steven stuart ted terry thomas tim tom tommy tony trevor vic victor walter wayne will
  william channing clement fleming henning sterling
  alice alison amanda amy angela ann anna anne barbara beth betty brenda carol caroline catherine
  christine claire debbie deborah diane donna doris dorothy eileen elaine elizabeth ellen emily emma
  fatima fiona gill gloria hannah heather helen irene jackie jan jane janet jean jennifer jenny
  jessica jill jo joan joyce judith judy julia julie karen kate kathleen kathy katie kim laura linda
  lisa liz louise lucy lynn maggie margaret maria marie marilyn martha mary maureen michelle nancy
  pam patricia paula peggy rachel rebecca rita rose ruth sally sandra sarah sharon sheila shirley
  sophie sue susan sylvia val wendy`);

/** Verbs whose subject is nearly always a person. */
export const PERSONAL_VERBS = createWordList(`
  asked begged believed believes blamed blames chose cried deserved deserves died drank forgave hated
  hates knew knows lied loved loves misses resents said says suffered thinks thought told trusted
  wanted wants`);
