export * from '../content/care';
export * from './difficultyOrder';
export * from './doctorNote';
export * from './doctorSummary';
export * from './myWeek';
export * from './notEasedOffer';
