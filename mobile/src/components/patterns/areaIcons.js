export const AREA_ICONS = {
  mind: 'bulb-outline',
  love: 'heart-outline',
  desire: 'flame-outline',
  risk: 'trail-sign-outline',
  emotion: 'water-outline',
};
