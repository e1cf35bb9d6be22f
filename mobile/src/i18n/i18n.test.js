import { DAY, HOUR, MINUTE } from '#core/time.js';
import en from '../locales/en/index.js';
import es from '../locales/es/index.js';
import { describeError, i18n, languageFor, timeAgo } from './index.js';

/** Every text of a language as `[key, text]`. */
const textsOf = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : textsOf(value, `${prefix}${name}.`),
  );

/** A text's key with its placeholders. A singular may spell its count out. */
function signatureOf([key, text]) {
  const names = new Set([...text.matchAll(/{{\s*(\w+)/g)].map(([, name]) => name));
  if (/_(one|zero)$/.test(key)) names.delete('count');
  return `${key}(${[...names].sort()})`;
}

const without = (items, others) => items.filter((item) => !others.includes(item));

afterEach(() => i18n.changeLanguage('en'));

describe.each(Object.keys(en))('the %s texts', (namespace) => {
  const [english, spanish] = [en, es].map((language) => textsOf(language[namespace]));

  test('have the same keys and placeholders in both languages, and none is empty', () => {
    const [inEnglish, inSpanish] = [english, spanish].map((texts) => texts.map(signatureOf));
    expect({
      onlyInEnglish: without(inEnglish, inSpanish),
      onlyInSpanish: without(inSpanish, inEnglish),
      empty: [...english, ...spanish].filter(([, text]) => !text.trim()),
    }).toEqual({ onlyInEnglish: [], onlyInSpanish: [], empty: [] });
  });
});

test('a key with no Spanish text shows in English', async () => {
  i18n.addResourceBundle('en', 'sample', { missing: 'Only English', blank: 'Left blank' });
  i18n.addResourceBundle('es', 'sample', { blank: '' });
  await i18n.changeLanguage('es');
  expect(i18n.t('save')).toBe('Guardar');
  expect(i18n.t('sample:missing')).toBe('Only English');
  expect(i18n.t('sample:blank')).toBe('Left blank');
});

test("the device's first language that we speak is the default", () => {
  const locales = (...codes) => codes.map((languageCode) => ({ languageCode }));
  expect(languageFor('system', locales('ca', 'es', 'en'))).toBe('es');
  expect(languageFor('system', locales('ja'))).toBe('en');
  expect(languageFor('en', locales('es'))).toBe('en');
});

test("a member's text is never read as a translation", () => {
  const tab = '<b>$t(save)</b> & {{count}}';
  expect(i18n.t('tabs.waiting', { tab, count: 2 })).toContain('<b>$t(save)</b> &');
});

describe('describeError', () => {
  test('fills in the values', () => {
    expect(describeError({ code: 'textTooLong', values: { max: 300 } })).toBe(
      'Use at most 300 characters.',
    );
  });

  test("finds a code among a feature's errors", () => {
    i18n.addResource('en', 'games', 'errors.sampleRefusal', 'Not now.');
    expect(describeError({ code: 'sampleRefusal' })).toBe('Not now.');
  });

  test.each([undefined, new Error('boom'), { code: 'neverHeardOf' }])(
    'has a sentence for %p',
    (error) => {
      expect(describeError(error)).toBe('Something went wrong, try again.');
    },
  );
});

test.each([
  [-MINUTE, 'now', 'ahora'],
  [MINUTE - 1, 'now', 'ahora'],
  [59 * MINUTE, '59 min ago', 'hace 59 min'],
  [HOUR, '1 h ago', 'hace 1 h'],
  [6 * DAY, '6 d ago', 'hace 6 d'],
  [10 * DAY, 'Mar 10', '10 mar'],
  [365 * DAY, 'Mar 20, 2025', '20 mar 2025'],
])('%i ms ago reads %s', async (elapsed, english, spanish) => {
  const now = new Date(2026, 2, 20, 12).getTime();
  expect(timeAgo(now - elapsed, now)).toBe(english);
  await i18n.changeLanguage('es');
  expect(timeAgo(now - elapsed, now)).toBe(spanish);
});
