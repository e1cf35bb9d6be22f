import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { bank } from '../app/bank/index.js';

const LOCALES = new URL('../../mobile/src/locales/', import.meta.url);
const PROMPT_MAX_LENGTH = 100;
const OPTION_MAX_LENGTH = 60;

const languages = readdirSync(LOCALES, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => name);

const words = expect.stringMatching(/\p{L}/u);

const shapeOf = ({ type, options }) =>
  type === 'scale'
    ? { prompt: words }
    : { prompt: words, options: Object.fromEntries(options.map(({ id }) => [id, words])) };

const repeatsIn = (texts) => texts.filter((text, index) => texts.indexOf(text) !== index);

test('the questions come in English and Spanish', () => {
  expect(languages).toEqual(expect.arrayContaining(['en', 'es']));
});

describe.each(languages)('question texts in %s', (language) => {
  const texts = JSON.parse(readFileSync(new URL(`${language}/questions.json`, LOCALES), 'utf8'));
  const prompts = Object.values(texts).map(({ prompt }) => prompt);
  const optionLists = Object.values(texts).map(({ options = {} }) => Object.values(options));

  test('cover every question and option of the bank, and nothing else', () => {
    expect(texts).toEqual(
      Object.fromEntries(bank.questions.map((question) => [question.id, shapeOf(question)])),
    );
  });

  test('repeat no prompt, and no option within a question', () => {
    expect([prompts, ...optionLists].flatMap(repeatsIn)).toEqual([]);
  });

  test('are short enough for a small phone', () => {
    expect(prompts.filter(({ length }) => length > PROMPT_MAX_LENGTH)).toEqual([]);
    expect(optionLists.flat().filter(({ length }) => length > OPTION_MAX_LENGTH)).toEqual([]);
  });
});
