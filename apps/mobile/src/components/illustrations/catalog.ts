import type { LessonId, SceneId } from '@linden/shared';
import type { ComponentType } from 'react';

import type { TintName } from '@/theme';

import {
  ClaspedJournal,
  FilesAndGlasses,
  KeepsakeBox,
  LooseYarn,
  OneOpenEnvelope,
  OpenJournal,
  RibbonedBooks,
  ToolboxAndManual,
} from './scenes/desk';
import {
  BasketAtDoor,
  BirdsOnBranch,
  FirstBlossom,
  RoseAmongThorns,
  SeedlingOnSill,
  UmbrellaOverFlower,
  WateredSeedlings,
} from './scenes/garden';
import {
  BreakfastTray,
  FlowersAndCards,
  PearAndTea,
  RadioOnShelf,
  SoupUnderLamp,
  TelephoneByLamp,
  TwoCups,
} from './scenes/kitchen';
import {
  ArmchairAndBlanket,
  BedsideLamp,
  BootsInHall,
  CatAtWindow,
  CoatAndRing,
  CurtainsDrawnBack,
  FacingChairs,
  FeetUp,
  MarkedCalendar,
  MoonlitBed,
  WindowAjar,
} from './scenes/rooms';
import {
  AutumnReflection,
  ClearingRain,
  Eddy,
  HeronInMist,
  LakesideLinden,
  LeavesOnStream,
  LighthouseInSwell,
  StillPond,
  WideSky,
} from './scenes/water';
import {
  LamplitLane,
  OpenGate,
  QuietStreet,
  RainAndSun,
  RootedLinden,
  ShelteredSapling,
  StakedSapling,
  TwoCottages,
} from './scenes/woodland';

export type IllustrationId =
  | SceneId
  | LessonId
  | 'welcome'
  | 'emptyJournal'
  | 'emptyThoughts'
  | 'emptyValues'
  | 'emptyHistory'
  | 'emptyFavorites'
  | 'locked'
  | 'error'
  | 'backup';

type Illustration = readonly [
  artwork: ComponentType,
  defaultTint: TintName | 'night',
  lighting?: 'alwaysDusk',
];

export const ILLUSTRATIONS: Record<IllustrationId, Illustration> = {
  L1: [RootedLinden, 'teal'],
  L2: [LeavesOnStream, 'sky'],
  L3: [WateredSeedlings, 'amber'],
  L4: [ArmchairAndBlanket, 'rose'],
  L5: [WideSky, 'violet'],

  griefFloodsIn: [LighthouseInSwell, 'teal'],
  thoughtsThatCircle: [Eddy, 'sky'],
  grievingAndLiving: [RainAndSun, 'amber'],
  harshVoice: [RoseAmongThorns, 'rose'],
  enoughForToday: [SoupUnderLamp, 'rose'],
  littleAtATime: [WindowAjar, 'violet'],
  moreHelp: [StakedSapling, 'violet'],

  suicidalThoughts: [TelephoneByLamp, 'teal'],
  askingADoctor: [FacingChairs, 'sky'],
  firstWeeks: [FlowersAndCards, 'violet'],
  sleepAndEating: [BreakfastTray, 'peach'],
  paperworkAndScams: [FilesAndGlasses, 'sky'],
  talkingWithChildren: [BootsInHall, 'amber'],
  loneliness: [TwoCottages, 'violet'],
  helpFromOthers: [BasketAtDoor, 'peach'],

  awakeAtNight: [BedsideLamp, 'teal', 'alwaysDusk'],
  waveInPublic: [QuietStreet, 'teal'],
  imagesOfDeath: [CurtainsDrawnBack, 'teal'],
  emptyHouse: [RadioOnShelf, 'teal'],
  askingWhy: [HeronInMist, 'sky'],
  paperwork: [OneOpenEnvelope, 'sky'],
  hurtfulRemarks: [UmbrellaOverFlower, 'sky'],
  anniversaries: [MarkedCalendar, 'amber'],
  belongings: [CoatAndRing, 'amber'],
  parentingAlone: [ShelteredSapling, 'amber'],
  leftOut: [BirdsOnBranch, 'amber'],
  relief: [ClearingRain, 'rose'],
  someoneNew: [FirstBlossom, 'rose'],
  partnersJob: [ToolboxAndManual, 'rose'],
  sharingNews: [TwoCups, 'violet'],
  yearsLater: [AutumnReflection, 'violet'],

  restingBody: [MoonlitBed, 'night'],
  eveningWalk: [LamplitLane, 'night'],
  companyUntilMorning: [CatAtWindow, 'night'],
  fiveSenses: [PearAndTea, 'teal'],
  shortBodyScan: [FeetUp, 'teal'],

  welcome: [LakesideLinden, 'teal'],
  emptyJournal: [OpenJournal, 'teal'],
  emptyThoughts: [StillPond, 'sky'],
  emptyValues: [SeedlingOnSill, 'amber'],
  emptyHistory: [OpenGate, 'teal'],
  emptyFavorites: [RibbonedBooks, 'rose'],
  locked: [ClaspedJournal, 'teal'],
  error: [LooseYarn, 'peach'],
  backup: [KeepsakeBox, 'sky'],
};
