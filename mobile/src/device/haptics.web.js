export function haptic() {}
