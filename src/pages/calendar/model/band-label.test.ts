import { fitBandLabel } from './band-label';

const ONE_DAY_WIDTH = 40;

describe('fitBandLabel', () => {
  it.each([
    ['Germany', ['Germany']],
    ['New Zealand', ['New', 'Zealand']],
    ['Guinea-Bissau', ['Guinea-', 'Bissau']],
    ['United Arab Emirates', ['UAE']],
    ['神奈川県', ['神奈川県']],
    ['ニュージーランド', ['ニュージ', 'ーランド']],
  ])('fits %s into a one-day band without truncation', (name, lines) => {
    expect(fitBandLabel(name, ONE_DAY_WIDTH)).toMatchObject({
      lines,
      isTruncated: false,
    });
  });

  it('returns the whole name at the scaled size when the band is wide', () => {
    expect(fitBandLabel('United Arab Emirates', 300, 1.5)).toMatchObject({
      lines: ['United Arab Emirates'],
      fontSize: 16.5,
    });
  });

  it('truncates a long word instead of shrinking it below 8 points', () => {
    expect(fitBandLabel('Liechtenstein', ONE_DAY_WIDTH)).toEqual({
      lines: ['Liechtenstein'],
      fontSize: 8,
      isTruncated: true,
    });
  });
});
