import type { CalmPracticeOf, HardMomentOf, NightPracticeOf } from '../declarations';
import { FIVE_SENSES } from './calm/fiveSenses';
import { SHORT_BODY_SCAN } from './calm/shortBodyScan';
import { ANNIVERSARIES } from './hardMoments/anniversaries';
import { ASKING_WHY } from './hardMoments/askingWhy';
import { AWAKE_AT_NIGHT } from './hardMoments/awakeAtNight';
import { BELONGINGS } from './hardMoments/belongings';
import { EMPTY_HOUSE } from './hardMoments/emptyHouse';
import { HURTFUL_REMARKS } from './hardMoments/hurtfulRemarks';
import { IMAGES_OF_DEATH } from './hardMoments/imagesOfDeath';
import { LEFT_OUT } from './hardMoments/leftOut';
import { PAPERWORK } from './hardMoments/paperwork';
import { PARENTING_ALONE } from './hardMoments/parentingAlone';
import { PARTNERS_JOB } from './hardMoments/partnersJob';
import { RELIEF } from './hardMoments/relief';
import { SHARING_NEWS } from './hardMoments/sharingNews';
import { SOMEONE_NEW } from './hardMoments/someoneNew';
import { WAVE_IN_PUBLIC } from './hardMoments/waveInPublic';
import { YEARS_LATER } from './hardMoments/yearsLater';
import { CANAL_BOAT } from './nights/canalBoat';
import { COMPANY_UNTIL_MORNING } from './nights/companyUntilMorning';
import { EVENING_WALK } from './nights/eveningWalk';
import { NIGHT_TRAIN } from './nights/nightTrain';
import { RESTING_BODY } from './nights/restingBody';
import { WALLED_GARDEN } from './nights/walledGarden';

export const HARD_MOMENTS = [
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
] as const;

export const NIGHT_PRACTICES = [
  CANAL_BOAT,
  NIGHT_TRAIN,
  WALLED_GARDEN,
  EVENING_WALK,
  RESTING_BODY,
  COMPANY_UNTIL_MORNING,
] as const;

export const CALM_PRACTICES = [FIVE_SENSES, SHORT_BODY_SCAN] as const;

export type CalmPracticeId = (typeof CALM_PRACTICES)[number]['id'];

export type HardMoment = HardMomentOf<(typeof HARD_MOMENTS)[number]['id']>;

export type NightPractice = NightPracticeOf<(typeof NIGHT_PRACTICES)[number]['id']>;

export type CalmPractice = CalmPracticeOf<CalmPracticeId>;

/** A guided recording outside the lessons. */
export type Practice = HardMoment | NightPractice | CalmPractice;

export type PracticeId = Practice['id'];

export const PRACTICES: readonly Practice[] = [
  ...CALM_PRACTICES,
  ...HARD_MOMENTS,
  ...NIGHT_PRACTICES,
];

export function getPractice(id: PracticeId): Practice {
  const practice = PRACTICES.find((candidate) => candidate.id === id);
  if (!practice) throw new Error(`Unknown practice id: ${id}`);
  return practice;
}
