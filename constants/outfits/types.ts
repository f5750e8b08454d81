export const OUTFIT_SLOTS = ['top', 'mid', 'low', 'garment', 'costume'] as const;
export type OutfitSlot = (typeof OUTFIT_SLOTS)[number];

export const GENDERS = ['female', 'male'] as const;
export type Gender = (typeof GENDERS)[number];

export const OUTFIT_JOBS = ['Swordsman', 'Mage', 'Archer', 'Acolyte', 'Merchant', 'Thief'] as const;
export type OutfitJob = (typeof OUTFIT_JOBS)[number];

/** The drawn views. `side` faces right; the renderer mirrors it to face left. */
export const ART_VIEWS = ['front', 'side', 'back'] as const;
export type ArtView = (typeof ART_VIEWS)[number];

/** A hex color, or a token that the selected hair color resolves. */
export type Paint = `#${string}` | 'hair' | 'hairShade' | 'hairLight' | 'iris';

export interface Shape {
  /** SVG path data in canvas coordinates. */
  path: string;
  fill?: Paint;
  stroke?: Paint;
  strokeWidth?: number;
  opacity?: number;
  /** SVG transform list, also applied to `details`. */
  transform?: string;
  /** Adds a cel shadow along the lower right edge. */
  isShaded?: boolean;
  /** Shapes clipped to `path` and painted under its outline. */
  details?: Shape[];
}

export type Layer =
  | 'behind'
  | 'cape'
  | 'rearHair'
  | 'body'
  | 'collar'
  | 'head'
  | 'hair'
  | 'hairTop'
  | 'lowerFace'
  | 'upperFace'
  | 'hat';

export type Drawing = Record<ArtView, Partial<Record<Layer, Shape[]>>>;

export type Clothing = Record<Gender, Drawing>;

export interface CostumeArt {
  /** One drawing for both genders, or one per gender for body armor. */
  drawing: Drawing | Clothing;
  /** Layers of the base character that the item replaces. */
  hiddenLayers?: Layer[];
  /** The view of the item's thumbnail. Defaults to `front`. */
  thumbnailView?: ArtView;
}

/** Costume art keyed by item id. */
export type CostumeArtTable = Record<number, CostumeArt>;

export interface HairColor {
  name: string;
  paints: Record<Exclude<Paint, `#${string}`>, string>;
}
