/** Each post as `[text, photos, a comment that it gets]`. */
export const POSTS = [
  [
    'I took the long way home for no reason, and the reason turned up anyway.',
    1,
    'The long way is always right.',
  ],
  [
    'Unpopular opinion: a comfortable silence says more about two people than a great first date.',
    0,
    'Not unpopular here.',
  ],
  [
    'Three days in the hills with no signal. I missed exactly two people, which was useful to learn.',
    3,
    'Did you tell them?',
  ],
  [
    'What is something you changed your mind about this year? Mine: asking for help is not a debt.',
    0,
    'That being busy means being needed.',
  ],
  [
    'My grandmother kept every letter she ever got. I keep voice notes. Same instinct, worse drawer.',
    0,
  ],
  ['Same window, morning and evening. I cannot choose.', 2, 'Evening, and it is not close.'],
  [
    'I plan every trip to the minute, and my best memories are all from when the plan fell apart.',
    1,
  ],
  [
    'Said no to something today without explaining why. Still a little dizzy.',
    0,
    'Proud of you, stranger.',
  ],
  [
    'Looking for someone to be bad at pottery with. Tuesdays. No talent required.',
    0,
    'I am extremely qualified.',
  ],
  ['A year of Sunday walks, one for each season.', 4, 'The third one looks like a painting.'],
  ['The bravest thing I did this month was send the first message.', 0],
  ['Got up at five to see this. I am not a morning person, but I see their point.', 1],
  [
    'I used to think I wanted someone exciting. It turns out I want someone who reads the instructions with me.',
    0,
    'This is the most romantic thing I have read all week.',
  ],
  ['', 1],
  ['Cooked for six, and two came. We ate like royalty and talked until the candles gave up.', 0],
  [
    'Do you need to understand a feeling before you can share it, or do you share it to understand it?',
    0,
    'The second. I find out what I think halfway through the sentence.',
  ],
  ['First week in a new city. So far I know one baker and one cat.', 2, 'That is a solid start.'],
  [
    'Reread a book I loved at nineteen. The hero is unbearable now, and the aunt was right all along.',
    0,
  ],
  ['Cold water, ten minutes, every doubt gone. They were back by lunch, but still.', 1],
  [
    'My archetype says I overthink. I have prepared a short rebuttal in nine parts.',
    0,
    'Please publish part ten.',
  ],
  [
    'A friend remembered how I take my coffee after four years apart. That is all I am looking for, really.',
    0,
  ],
  ['Missed the last train and got this view for my trouble.', 1, 'A fair trade.'],
  ['Small joys this week: clean sheets, a tomato that tasted of tomato, being early for once.', 0],
  ['I apologised first, and the sky did not fall. Reporting back for science.', 0],
  ['Where I go when I need to hear myself think.', 2],
  [
    'Tell me the song you would never skip. I am making a playlist for a very long drive.',
    0,
    'Anything my father sang badly in the car.',
  ],
  [
    'Quit the safe job. Ask me in six months whether this was courage or just a Tuesday.',
    0,
    'It can be both.',
  ],
  ['The light did this for about a minute, and I was the only one who looked up.', 1],
  ['I like people who ask a second question.', 0, 'Why is that? And since when?'],
  ['Left the map in the car. No regrets, several blisters.', 3],
];

export const COMMENTS = {
  photo: [
    'What a picture. Where was this?',
    'I would like to be there right now.',
    'The light in this one!',
  ],
  question: ['I have been wondering the same.', 'Good question. I need a walk to answer it.'],
  other: [
    'This stayed with me.',
    'I feel this more than I expected to.',
    'Well said. Tell us more.',
  ],
};
