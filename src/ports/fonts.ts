/** The files in assets/fonts, which ship inside the app. */
export interface Fonts {
  read(fileName: string): Promise<Uint8Array>;
}
