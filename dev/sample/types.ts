/** A product and its variants. Every combination of `options` is one item. */
export interface ProductFamily {
  /** The heading of the family's subsections, usually a plural. */
  title: string;
  /** The start of each item name. One value from each list in `options` follows it. */
  name: string;
  /** Ordered from the coarsest choice to the finest, because large families split in this order. */
  options: string[][];
  unit: string;
  description: string;
  /** File names in diagrams/. A `.png` name is rendered from the SVG with the same base name. */
  images?: string[];
}

export interface SectionDefinition {
  name: string;
  families: ProductFamily[];
}

export interface SampleRow {
  code: string;
  name: string;
  description: string;
  unit: string;
  category: string;
  section: string;
  subsection: string;
  images: string[];
}
