/** A runway that is partly turf or gravel is not paved, since its paved length is unknown. */
export function isPaved(surface: string | null): boolean {
  return /^(asphalt|concrete|brick|paved|hard surfaced)(\/(asphalt|concrete|treated))*$/i.test(
    surface ?? '',
  );
}
