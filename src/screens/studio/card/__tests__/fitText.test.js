import fc from 'fast-check';
import {fitText} from '../text/fitText';
import {CARD_FONTS, TEXT_VARIANTS} from '../text/textVariants';

const MESSAGE_BOX = {...TEXT_VARIANTS.message, width: 570};

const NAME_BOX = {
  font: CARD_FONTS.serif,
  fontSize: 100,
  lineHeight: 104,
  width: 408,
  maxHeight: 220,
};

it('keeps the full size for text that fits', () => {
  expect(fitText('Clara Novak', NAME_BOX)).toEqual({
    lines: ['Clara', 'Novak'],
    fontSize: 100,
    lineHeight: 104,
  });
});

it('shrinks a long word instead of breaking it', () => {
  const {lines, fontSize} = fitText('Παπαδημητρακοπούλου', NAME_BOX);

  expect(lines).toEqual(['Παπαδημητρακοπούλου']);
  expect(fontSize).toBeLessThan(40);
});

it('breaks a double name after its hyphen', () => {
  expect(fitText('Alexandra Wiśniewska-Berg', NAME_BOX).lines).toEqual([
    'Alexandra',
    'Wiśniewska-',
    'Berg',
  ]);
});

it('gives wide letters a smaller size than narrow ones', () => {
  expect(fitText('ЩЩЩЩЩЩЩЩ', NAME_BOX).fontSize).toBeLessThan(
    fitText('ггггггг', NAME_BOX).fontSize / 2,
  );
});

it('measures an accented letter like its base letter', () => {
  expect(fitText('Hämäläinen', NAME_BOX).fontSize).toBe(
    fitText('Hamalainen', NAME_BOX).fontSize,
  );
});

it('keeps typed line breaks, and drops blank lines and repeated spaces', () => {
  expect(fitText(' A  B\r\n\n  C ', NAME_BOX).lines).toEqual(['A B', 'C']);
});

it('measures a decomposed letter like its precomposed form', () => {
  expect(fitText('Příběh'.normalize('NFD'), NAME_BOX)).toEqual(
    fitText('Příběh', NAME_BOX),
  );
});

it.each(['0️⃣', '𝓦', '👨‍👩‍👧‍👦'])('leaves more than an em for each %s', grapheme => {
  const {lines, fontSize} = fitText(grapheme.repeat(24), MESSAGE_BOX);

  expect((lines[0].length / grapheme.length) * fontSize * 1.4).toBeLessThan(
    MESSAGE_BOX.width,
  );
});

it('wraps a run of emoji at the full size', () => {
  expect(fitText(`Hi ${'🌿'.repeat(16)}`, MESSAGE_BOX).fontSize).toBe(38);
});

it('wraps between flags, never inside one', () => {
  expect(fitText('🇨🇿'.repeat(13), MESSAGE_BOX).lines).toEqual([
    '🇨🇿'.repeat(10),
    '🇨🇿'.repeat(3),
  ]);
});

it('does not break at a no-break space', () => {
  expect(fitText('Bienvenue\u00A0chez moi', NAME_BOX).lines).toEqual([
    'Bienvenue\u00A0chez',
    'moi',
  ]);
});

it('keeps closing punctuation on the line of its word', () => {
  expect(fitText('“Really?!”', NAME_BOX).lines).toEqual(['“Really?!”']);
});

it('truncates what does not fit at the smallest size', () => {
  const {lines, fontSize} = fitText('W'.repeat(500), NAME_BOX);

  expect(fontSize).toBe(18);
  expect(lines.at(-1)).toMatch(/^W+…$/);
});

it('fits any 80 characters in the height without losing one', () => {
  const removeSpaces = text => text.normalize('NFC').replace(/\s/g, '');

  fc.assert(
    fc.property(
      fc.string({unit: 'grapheme-composite', maxLength: 80, size: 'max'}),
      text => {
        const {lines, lineHeight} = fitText(text, NAME_BOX);

        expect(lines.length * lineHeight).toBeLessThanOrEqual(220);
        expect(removeSpaces(lines.join(''))).toBe(removeSpaces(text));
      },
    ),
    {seed: 1},
  );
});
