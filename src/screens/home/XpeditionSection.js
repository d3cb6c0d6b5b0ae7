export function XpeditionSection() {
  return null;
}
