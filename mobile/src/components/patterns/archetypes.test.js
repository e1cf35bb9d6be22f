import { render } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { PATTERN_IDS } from '#core/patterns.js';
import en from '../../locales/en/patterns.json';
import es from '../../locales/es/patterns.json';
import { Emblem } from './emblem.js';

const drawingOf = (patternId) =>
  render(<Emblem patternId={patternId} size={64} color="#123456" />)
    .UNSAFE_getAllByType(Path)
    .map(({ props }) => props.d)
    .join();

test('every pattern has an emblem of its own', () => {
  const drawings = PATTERN_IDS.map(drawingOf);
  expect(new Set(drawings).size).toBe(PATTERN_IDS.length);
  expect(drawings.join()).not.toMatch(/NaN|undefined/);
});

describe.each(Object.entries({ en, es }))('the archetypes in %s', (_language, texts) => {
  const words = expect.stringMatching(/\S/);

  test.each(PATTERN_IDS)('%s is described in full', (id) => {
    expect(texts[id]).toEqual({
      name: words,
      essence: words,
      portrait: words,
      strengths: [words, words, words],
      blindSpots: [words, words],
      asPartner: words,
      asFriend: words,
    });
  });

  test('no sentence is used twice', () => {
    const sentences = PATTERN_IDS.flatMap((id) => Object.values(texts[id]).flat()).flatMap((text) =>
      text.split(/(?<=[.?]) /),
    );
    expect(sentences.filter((each, at) => sentences.indexOf(each) !== at)).toEqual([]);
  });
});
