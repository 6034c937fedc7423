/** Returns a description of the first script or external reference in `svg`, or null. */
export function findUnsafeSvgContent(svg: string): string | null {
  if (/<script|\son\w+\s*=/i.test(svg)) return 'a script';
  if (/href\s*=\s*["'](?!#)|url\(\s*(?!["']?#)|@import/i.test(svg)) return 'an external reference';
  return null;
}
