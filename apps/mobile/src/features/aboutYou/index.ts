export { AboutYouScreen } from './AboutYouScreen';
export { ImportantDateEditorScreen } from './ImportantDateEditorScreen';
