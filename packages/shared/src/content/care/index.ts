export * from './avoidance';
export * from './doctorNote';
export * from './myWeek';
export * from './notEased';
