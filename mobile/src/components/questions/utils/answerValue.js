/** What an answer chose: an option's id or a scale's number. */
export const valueOf = (answer) => answer.optionId ?? answer.scale;
