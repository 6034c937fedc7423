declare module 'saxen' {
  type EntityDecoder = (text: string) => string;

  export class Parser {
    on(
      event: 'openTag',
      listener: (name: string, getAttributes: () => Record<string, string>) => void,
    ): void;
    on(event: 'text', listener: (text: string, decodeEntities: EntityDecoder) => void): void;
    /** Throws if `xml` is not well formed. */
    parse(xml: string): void;
  }
}
