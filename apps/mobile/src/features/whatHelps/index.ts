export { useSessionHistory } from './useSessionHistory';
export { WhatHelpsScreen } from './WhatHelpsScreen';
