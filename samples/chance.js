export const between = (random, low, high) => low + random() * (high - low);

export const pick = (random, items) => items[Math.floor(random() * items.length)];
