export * from '../content/care';
export * from './attempts';
export * from './difficultyOrder';
export * from './doctorNote';
export * from './doctorPage';
export * from './doctorSummary';
export * from './myWeek';
export * from './notEasedOffer';
