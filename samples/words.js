// Made-up names and lines for the sample members. None describes a real person.

const list = (text) => text.trim().split(/\s+/);

export const NAMES = {
  woman: list(`
    Abeni Adriana Aiko Alba Amara Anika Astrid Ayla Beatriz Bianca Camila Carmen Chiara Chloe Dalia
    Daniela Divya Elena Elif Esme Farah Fatima Freya Gabriela Grace Hana Helena Ilse Imani Inés
    Ingrid Isla Jada Jasmin Julia Kalinda Keiko Lara Leila Lena Lucía Maite Malia Mara Marisol Maya
    Mei Mila Nadia Naomi Nia Nora Olga Paloma Priya Rania Rosa Ruth Sabine Salma Sana Sienna Sofía
    Sunita Tamar Tess Thandi Valeria Vera Wanjiru Ximena Yara Yasmin Yuna Zainab Zoë Maeve Noemi
    Oona Petra Renata Signe Talia Uma Willa
  `),
  man: list(`
    Aarav Adrián Ahmed Amir Anders Andrés Arjun Bao Bruno Caleb Callum Carlos Chidi Dario David
    Diego Dmitri Eamon Elias Emeka Emil Enzo Felix Finn Gabriel Goran Hamza Haruto Henrik Hugo
    Ibrahim Idris Iker Isaac Iván Jamal Javier Jonas Jorge Kenji Kofi Kwame Lars Leo Luca Luis Malik
    Marco Mateo Mehmet Milo Minh Nico Nikhil Omar Oscar Pablo Pavel Rafael Rahul Ravi Rui Samir
    Santiago Sean Simón Stefan Tariq Theo Tomás Tunde Umar Viktor Wei Xavier Yusuf Zane Joaquín
    Matthias Niall Otto Piotr Reza Soren Tiago
  `),
  nonbinary: list(`
    Alex Ari Ash Avery Blair Cruz Dani Eden Ellis Indigo Jules Jun Kai Kit Lennox Lior Marlowe Noor
    Quinn Remy Ren River Robin Rowan Sage Sasha Shay Sol Toni Wren
  `),
};

export const LINE_BY_ARCHETYPE = {
  telescope: 'I will ask what you think time is before the starters arrive.',
  clock: 'I have a spreadsheet for my houseplants and they are thriving.',
  kaleidoscope: 'Currently halfway through a novel, a mural and a board game I invented.',
  flint: 'Change my mind about something. I mean it, I love that.',
  anvil: 'If your shelf is wobbly I will notice, and then it will not be.',
  library: 'Ask me about the history of maps, but only if you have an hour.',
  lighthouse: 'Same three best friends since school. I do airport pickups.',
  hearth: 'I cook for six even when there are two of us.',
  kite: 'Happiest with my own plans and someone to tell them to afterwards.',
  ivy: 'Looking for someone to run every boring errand with.',
  quill: 'I still write postcards, sometimes to people in my own town.',
  bridge: 'I probably know someone you should meet.',
  pearl: 'Quiet at first. Worth the wait, I am told.',
  summit: 'Training for something, always. This year it is the cello.',
  ember: 'I like long letters, slow trains and things to look forward to.',
  lightning: 'Tried pottery on Monday, owned a wheel by Friday.',
  honey: 'Will cross the city for a perfect peach.',
  magnet: 'First on the dance floor, last to leave the kitchen.',
  meadow: 'A bench, some sun and good bread. That is the whole plan.',
  anchor: 'I carry plasters, a charger and a second umbrella. You are welcome.',
  sailboat: 'Five cities in eight years, and already reading ferry timetables.',
  dice: 'My best weekends began with missing the bus.',
  waterfall: 'Cold water, steep trails, front seat of the roller coaster.',
  shield: 'The friend who sends your wrong order back for you.',
  chessboard: 'I take big risks, about three weeks after working out the odds.',
  lake: 'People call me when the kitchen is flooding.',
  volcano: 'I cry at adverts and cheer at weddings. You will always know where you stand.',
  seashell: 'Strangers tell me their life stories on buses and I like it.',
  sunrise: 'Fairly sure the best bit has not happened yet.',
  moon: 'I keep every ticket stub and I like a sad song on a night walk.',
  confetti: 'Will do the voices for your pets.',
};

export const DAY_JOBS = [
  'Nurse on night shifts.',
  'I teach nine-year-olds.',
  'Bike mechanic.',
  'Baker, so I am asleep by nine.',
  'Translator, working from the sofa.',
  'Back at university, and loving it.',
  'I look after a public garden.',
  'Sound engineer.',
  'Accountant with a secret drum kit.',
  'New in town.',
  'Vet, mostly rabbits.',
  'Architect of very small houses.',
  'Tram driver.',
  'I run a second-hand bookshop.',
  'Software by day, choir by night.',
  'Between careers and enjoying the gap.',
  'Physiotherapist. Yes, sit up.',
];

export const HOPES = [
  'Here for long walks and longer conversations.',
  'Bonus points if you have a dog I can borrow.',
  'Tell me the last thing that made you laugh.',
  'Sunday markets are my natural habitat.',
  'I lose at board games with great dignity.',
  'Learning to make dumplings, and need a taster.',
  'Try to guess my answers. Nobody gets five.',
  'Tea first, opinions second.',
  'I know where the best sunset in town is.',
  'Museum, then noodles?',
  'Teach me something you are good at.',
  '',
  '',
];
