/** The package's own types leave out its JavaScript interface. */
declare module 'libheif-js/wasm-bundle' {
  type HeifImage = {
    is_primary(): boolean;
    get_width(): number;
    get_height(): number;
    display(into: ImageData, done: (filled: ImageData | null) => void): void;
    free(): void;
  };
  const libheif: {
    HeifDecoder: new () => {decode(bytes: Uint8Array): HeifImage[]};
  };
  export default libheif;
}
