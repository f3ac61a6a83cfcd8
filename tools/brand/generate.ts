// Generates the native icons, launch marks and colors from assets/brand/leaf.svg and the theme.
import { generateAndroidResources } from './android';
import { generateIosAssets } from './ios';

void Promise.all([generateAndroidResources(), generateIosAssets()]);
