import { PRACTICES, READINGS, TOPICS } from '@linden/shared';
import { render, screen } from '@testing-library/react-native';
import { LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import { LESSON_TINTS, ThemeScope } from '@/theme';
import { getSceneColors, nightSceneColors } from '@/theme/sceneColors';

import { SCREEN_SCENES } from './catalog';
import { Scene } from './Scene';

jest.unmock('./Scene');

function renderScene(props, paletteName = 'light') {
  render(
    <ThemeScope paletteName={paletteName}>
      <Scene {...props} />
    </ThemeScope>
  );
}

function getZenithColor() {
  return screen.UNSAFE_getAllByType(Stop)[0].props.stopColor;
}

describe('Scene', () => {
  it.each([
    ...Object.keys(SCREEN_SCENES),
    ...[...PRACTICES, ...READINGS, ...TOPICS].map(({ id }) => id),
  ])('renders %s with only commands and numbers in its paths', (sceneId) => {
    renderScene({ sceneId });

    for (const path of screen.UNSAFE_getAllByType(Path)) {
      expect(path.props.d).toMatch(/^M[mlhvcsqtaz\d .-]+$/i);
    }
  });

  it.each(Object.entries(LESSON_TINTS))('tints the cover of %s %s', (sceneId, tintName) => {
    renderScene({ sceneId });

    const stopColors = screen.UNSAFE_getAllByType(Stop).map((stop) => stop.props.stopColor);
    expect(stopColors).toContain(getSceneColors(tintName, false).far);
  });

  it('prefers tintName to the default tint', () => {
    renderScene({ sceneId: 'welcome', tintName: 'rose' });

    expect(getZenithColor()).toBe(getSceneColors('rose', false).zenith);
  });

  it('uses dusk colors in the dark theme', () => {
    renderScene({ sceneId: 'welcome' }, 'dark');

    expect(getZenithColor()).toBe(getSceneColors('teal', true).zenith);
  });

  it('keeps a night practice dark in the light theme', () => {
    renderScene({ sceneId: 'eveningWalk' });

    expect(getZenithColor()).toBe(nightSceneColors.zenith);
  });

  it('gives each instance its own gradient ids', () => {
    render(
      <>
        <Scene sceneId="welcome" />
        <Scene sceneId="welcome" />
      </>
    );

    const gradientIds = [
      ...screen.UNSAFE_getAllByType(LinearGradient),
      ...screen.UNSAFE_getAllByType(RadialGradient),
    ].map((gradient) => gradient.props.id);
    expect(new Set(gradientIds).size).toBe(gradientIds.length);
  });

  it('is hidden from screen readers', () => {
    renderScene({ sceneId: 'welcome' });

    expect(screen.root).toHaveProp('aria-hidden', true);
  });

  it('defaults to a 16:9 frame', () => {
    renderScene({ sceneId: 'welcome' });

    expect(screen.root).toHaveStyle({ aspectRatio: 16 / 9 });
  });

  it('drops the default aspect ratio when style sets a height', () => {
    renderScene({ sceneId: 'welcome', style: { width: 72, height: 72 } });

    expect(screen.root).not.toHaveStyle({ aspectRatio: 16 / 9 });
  });
});
