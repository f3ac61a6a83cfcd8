import fullGlyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import glyphMap from '../../apps/mobile/src/components/icons/glyphMap.json';

test('has the code points of the installed font', () => {
  expect(fullGlyphMap).toMatchObject(glyphMap);
});
