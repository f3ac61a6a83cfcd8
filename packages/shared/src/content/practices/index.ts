import type {
  CalmPractice,
  HardMoment,
  NarrationScript,
  NightPractice,
  Practice,
  PracticeId,
} from '../types';
import { FIVE_SENSES, FIVE_SENSES_SCRIPT } from './calm/fiveSenses';
import { SHORT_BODY_SCAN, SHORT_BODY_SCAN_SCRIPT } from './calm/shortBodyScan';
import { ANNIVERSARIES, ANNIVERSARIES_SCRIPT } from './hardMoments/anniversaries';
import { ASKING_WHY, ASKING_WHY_SCRIPT } from './hardMoments/askingWhy';
import { AWAKE_AT_NIGHT, AWAKE_AT_NIGHT_SCRIPT } from './hardMoments/awakeAtNight';
import { BELONGINGS, BELONGINGS_SCRIPT } from './hardMoments/belongings';
import { EMPTY_HOUSE, EMPTY_HOUSE_SCRIPT } from './hardMoments/emptyHouse';
import { HURTFUL_REMARKS, HURTFUL_REMARKS_SCRIPT } from './hardMoments/hurtfulRemarks';
import { IMAGES_OF_DEATH, IMAGES_OF_DEATH_SCRIPT } from './hardMoments/imagesOfDeath';
import { LEFT_OUT, LEFT_OUT_SCRIPT } from './hardMoments/leftOut';
import { PAPERWORK, PAPERWORK_SCRIPT } from './hardMoments/paperwork';
import { PARENTING_ALONE, PARENTING_ALONE_SCRIPT } from './hardMoments/parentingAlone';
import { PARTNERS_JOB, PARTNERS_JOB_SCRIPT } from './hardMoments/partnersJob';
import { RELIEF, RELIEF_SCRIPT } from './hardMoments/relief';
import { SHARING_NEWS, SHARING_NEWS_SCRIPT } from './hardMoments/sharingNews';
import { SOMEONE_NEW, SOMEONE_NEW_SCRIPT } from './hardMoments/someoneNew';
import { WAVE_IN_PUBLIC, WAVE_IN_PUBLIC_SCRIPT } from './hardMoments/waveInPublic';
import { YEARS_LATER, YEARS_LATER_SCRIPT } from './hardMoments/yearsLater';
import { COMPANY_UNTIL_MORNING, COMPANY_UNTIL_MORNING_SCRIPT } from './nights/companyUntilMorning';
import { EVENING_WALK, EVENING_WALK_SCRIPT } from './nights/eveningWalk';
import { RESTING_BODY, RESTING_BODY_SCRIPT } from './nights/restingBody';

export const HARD_MOMENTS: readonly HardMoment[] = [
  AWAKE_AT_NIGHT,
  WAVE_IN_PUBLIC,
  IMAGES_OF_DEATH,
  EMPTY_HOUSE,
  ASKING_WHY,
  PAPERWORK,
  HURTFUL_REMARKS,
  ANNIVERSARIES,
  BELONGINGS,
  PARENTING_ALONE,
  LEFT_OUT,
  RELIEF,
  SOMEONE_NEW,
  PARTNERS_JOB,
  SHARING_NEWS,
  YEARS_LATER,
];

export const NIGHT_PRACTICES: readonly NightPractice[] = [
  RESTING_BODY,
  EVENING_WALK,
  COMPANY_UNTIL_MORNING,
];

export const CALM_PRACTICES: readonly CalmPractice[] = [FIVE_SENSES, SHORT_BODY_SCAN];

export const PRACTICE_SCRIPTS: readonly NarrationScript[] = [
  AWAKE_AT_NIGHT_SCRIPT,
  WAVE_IN_PUBLIC_SCRIPT,
  IMAGES_OF_DEATH_SCRIPT,
  EMPTY_HOUSE_SCRIPT,
  ASKING_WHY_SCRIPT,
  PAPERWORK_SCRIPT,
  HURTFUL_REMARKS_SCRIPT,
  ANNIVERSARIES_SCRIPT,
  BELONGINGS_SCRIPT,
  PARENTING_ALONE_SCRIPT,
  LEFT_OUT_SCRIPT,
  RELIEF_SCRIPT,
  SOMEONE_NEW_SCRIPT,
  PARTNERS_JOB_SCRIPT,
  SHARING_NEWS_SCRIPT,
  YEARS_LATER_SCRIPT,
  RESTING_BODY_SCRIPT,
  EVENING_WALK_SCRIPT,
  COMPANY_UNTIL_MORNING_SCRIPT,
  FIVE_SENSES_SCRIPT,
  SHORT_BODY_SCAN_SCRIPT,
];

const PRACTICES_BY_ID: Record<PracticeId, Practice> = {
  awakeAtNight: AWAKE_AT_NIGHT,
  waveInPublic: WAVE_IN_PUBLIC,
  imagesOfDeath: IMAGES_OF_DEATH,
  emptyHouse: EMPTY_HOUSE,
  askingWhy: ASKING_WHY,
  paperwork: PAPERWORK,
  hurtfulRemarks: HURTFUL_REMARKS,
  anniversaries: ANNIVERSARIES,
  belongings: BELONGINGS,
  parentingAlone: PARENTING_ALONE,
  leftOut: LEFT_OUT,
  relief: RELIEF,
  someoneNew: SOMEONE_NEW,
  partnersJob: PARTNERS_JOB,
  sharingNews: SHARING_NEWS,
  yearsLater: YEARS_LATER,
  restingBody: RESTING_BODY,
  eveningWalk: EVENING_WALK,
  companyUntilMorning: COMPANY_UNTIL_MORNING,
  fiveSenses: FIVE_SENSES,
  shortBodyScan: SHORT_BODY_SCAN,
};

export function getPractice(id: PracticeId): Practice {
  return PRACTICES_BY_ID[id];
}
