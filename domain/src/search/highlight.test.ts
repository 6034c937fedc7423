import fc from 'fast-check';

import { getExcerpt, getQueryTerms, splitHighlightedText } from './highlight';

describe('splitHighlightedText', () => {
  it.each([
    ['glov lea', 'Work gloves, leather', 'Work [gloves], [leather]'],
    ['ring', 'Spring ring', 'Spring [ring]'],
    ['10mm', 'Pipe 100 mm, wall 10 mm', 'Pipe 100 mm, wall [10 mm]'],
    ['m10x50', 'Bolt M10 × 50, steel', 'Bolt [M10 × 50], steel'],
    ['1/2 inch', 'Elbow ½″ brass', 'Elbow [½″] brass'],
    ['creme', '🍮 Crème brûlée', '🍮 [Crème] brûlée'],
    ['', 'Rope', 'Rope'],
  ])('marks %j in "%s"', (query, text, expectedMarkup) => {
    const segments = splitHighlightedText(text, getQueryTerms(query));

    const markup = segments.map(segment => (segment.isMatch ? `[${segment.text}]` : segment.text));
    expect(markup.join('')).toBe(expectedMarkup);
  });

  it('keeps any text intact', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), fc.string(), (firstPart, secondPart) => {
        const text = firstPart + secondPart;

        const segments = splitHighlightedText(text, getQueryTerms(text));

        expect(segments.map(segment => segment.text).join('')).toBe(text);
      }),
    );
  });
});

describe('getExcerpt', () => {
  const filler = 'general purpose '.repeat(20);

  it('returns a short description on one line', () => {
    expect(getExcerpt('Forged steel.\nScrew pin.', ['pin'])).toBe('Forged steel. Screw pin.');
  });

  it('cuts at words on both sides of the match', () => {
    expect(getExcerpt(`${filler}nitrile ${filler}`, ['nitr'])).toMatch(
      /^…((general|purpose) ){1,3}nitrile( (general|purpose)){9,13}…$/,
    );
  });

  it('prefers the passage that has the most terms', () => {
    const excerpt = getExcerpt(`oil ${filler}resists oil and acid ${filler}`, ['oil', 'acid']);

    expect(excerpt).toContain('oil and acid');
  });

  it('starts at the beginning if nothing matches', () => {
    expect(getExcerpt(filler, ['rope'])).toMatch(/^general .*…$/);
  });
});
