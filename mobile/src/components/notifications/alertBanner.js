/** A phone draws its own banners. */
export const AlertBanner = () => null;
