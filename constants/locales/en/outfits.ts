export const outfits = {};
