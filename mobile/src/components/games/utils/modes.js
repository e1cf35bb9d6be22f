export const MODE_ICONS = { guess: 'sparkles', ask: 'chatbubble-ellipses' };
