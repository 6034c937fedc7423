export interface Category {
  /** Two digits. */
  id: string;
  name: string;
  sortOrder: number;
  sectionCount: number;
  itemCount: number;
}

export interface Section {
  /** Four digits. */
  id: string;
  categoryId: string;
  name: string;
  subsectionCount: number;
  itemCount: number;
}

/** A run of consecutive codes in one section that form a product family. */
export interface Subsection {
  /** The first code of the run. */
  id: string;
  lastCode: string;
  sectionId: string;
  name: string;
  itemCount: number;
}

/** A section or subsection with the first few distinct images of its items. */
export type Illustrated<Group> = Group & { imageKeys: string[] };

/** What a fleet's office can add to an item. Each is absent if the item has none. */
export interface ItemAnnotations {
  /** The name in the crew's language. It is never exported. */
  localName?: string;
  warning?: string;
  /** The code of the item to order instead. That item exists, and is not replaced itself. */
  replacedBy?: string;
}

/** The fields of an item that a list row needs. */
export interface ItemSummary extends ItemAnnotations {
  code: string;
  name: string;
  unit: string;
  imageKeys: string[];
  /** The item that `replacedBy` names. */
  replacement?: ItemSummary;
}

export interface Item extends ItemSummary {
  /** Empty if the item has none. */
  description: string;
}

export interface ItemDetail extends Item {
  category: Category;
  section: Section;
  subsection: Subsection;
}

export interface CatalogueInfo {
  itemCount: number;
  notice: string | null;
}

/** An .xlsx file with placeholders, for `fillForm`. */
export interface CompanyForm {
  fileName: string;
  bytes: Uint8Array;
}

/** Everything that the publisher writes to a database. Each array is in code order. */
export interface CatalogueContent {
  notice: string | null;
  form?: CompanyForm | null;
  categories: Category[];
  sections: Section[];
  subsections: Subsection[];
  items: Item[];
}

/** In rank order. */
export type MatchKind = 'exactCode' | 'codePrefix' | 'name' | 'description';

export interface Match extends ItemSummary {
  kind: MatchKind;
}

export interface MatchResult {
  matches: Match[];
  /** True if more items match than `matches` holds. */
  isTruncated: boolean;
}

export interface Substitution {
  typedText: string;
  searchedText: string;
}

export interface FuzzyMatchResult {
  /** Most relevant first. */
  items: ItemSummary[];
  /** The corrections and synonyms that were searched in place of typed words. */
  substitutions: Substitution[];
  /** Every index term that was searched, for highlighting. */
  searchedTerms: string[];
}

export interface SearchMatch extends Match {
  /** The id of the item's subsection. */
  familyId: string;
}

export interface BestMatch extends ItemSummary {
  familyId: string;
  /** True if the item lacks a typed token, so its row must be labelled. Only the first can be. */
  isCloseMatch: boolean;
}

export interface CategoryCount {
  categoryId: string;
  matchCount: number;
}

export interface SearchResult extends MatchResult {
  matches: SearchMatch[];
  /**
   * The most relevant item of up to five families. Empty for an exact code, if nothing matches,
   * or if `matches` starts with the same items.
   */
  bestMatches: BestMatch[];
  /** The relevant items that are not matches. */
  closeMatches: FuzzyMatchResult;
  /** Counts all matches, whatever the limit and `categoryId`. The highest count is first. */
  categoryCounts: CategoryCount[];
  /** The descriptions of the description matches, by code. */
  descriptions: Map<string, string>;
}

export interface SearchOptions {
  categoryId?: string;
  /** The numeric codes of items that were ordered before. They rank higher by relevance. */
  orderedCodes?: ReadonlySet<number>;
}

export interface FuzzySearchOptions extends SearchOptions {
  limit?: number;
}

export interface NameRangeQuery {
  firstCodeNumber: number;
  lastCodeNumber: number;
  /** A name must contain one of these, in any ASCII letter case. */
  substrings: string[];
}

export interface CatalogueDb {
  getInfo(): Promise<CatalogueInfo>;
  getCompanyForm(): Promise<CompanyForm | null>;
  listCategories(): Promise<Category[]>;
  listSections(categoryId: string): Promise<Illustrated<Section>[]>;
  listSubsections(sectionId: string): Promise<Illustrated<Subsection>[]>;
  listItems(subsectionId: string): Promise<ItemSummary[]>;
  getItemDetail(code: string): Promise<ItemDetail | null>;
  /** Returns the items that exist, in the order of `codes`. */
  getItems(codes: string[]): Promise<Item[]>;
  /** Runs all `queries` in one statement, and returns the items of each. */
  findItemsInRanges(queries: NameRangeQuery[]): Promise<ItemSummary[][]>;
  /** Returns the distinct image keys of a category's items. */
  listImageKeys(categoryId: string): Promise<string[]>;
  /** Returns everything that the search screen shows for `query`. */
  searchItems(query: string, options?: SearchOptions): Promise<SearchResult>;
  findMatches(query: string, options?: SearchOptions): Promise<MatchResult>;
  findFuzzyMatches(query: string, options?: FuzzySearchOptions): Promise<FuzzyMatchResult>;
  close(): Promise<void>;
}
