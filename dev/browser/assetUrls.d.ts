/** Vite resolves such an import to the file's URL. */
declare module '*?url' {
  const url: string;
  export default url;
}
