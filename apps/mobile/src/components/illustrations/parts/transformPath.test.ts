import { repeatPath, transformPath } from './transformPath';

describe('transformPath', () => {
  it('scales and rotates before it translates', () => {
    expect(transformPath('M1 0 L-1.5 2', { x: 10, y: 20, scale: 2, angle: 90 })).toBe(
      'M10.00 22.00 L6.00 17.00'
    );
  });
});

describe('repeatPath', () => {
  it('joins one copy per placement', () => {
    expect(
      repeatPath('M1 1Z', [
        [0, 0, 0, 1],
        [5, 0, 0, 2],
      ])
    ).toBe('M1.00 1.00ZM7.00 2.00Z');
  });
});
