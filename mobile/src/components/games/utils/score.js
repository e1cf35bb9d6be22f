import { GAME_QUESTIONS } from '#core/limits.js';

export const scoreText = (correctCount) => `${correctCount}/${GAME_QUESTIONS}`;
