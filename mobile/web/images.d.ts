/** The service worker's build inlines an imported image as a data URL. */
declare module '*.png' {
  const dataUrl: string;
  export default dataUrl;
}
