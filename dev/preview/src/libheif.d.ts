declare module 'libheif-js/wasm-bundle' {
  interface HeifImage {
    get_width(): number;
    get_height(): number;
    has_alpha_channel(): boolean;
    is_primary(): boolean;
    display(target: ImageData, callback: (result: ImageData | null) => void): void;
    free(): void;
  }

  export class HeifDecoder {
    decode(bytes: Uint8Array): HeifImage[];
  }
}
