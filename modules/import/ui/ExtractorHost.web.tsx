/** A browser runs pdf.js in the app's own page, so there is no WebView to hold. */
export default function ExtractorHost(): null {
  return null;
}
